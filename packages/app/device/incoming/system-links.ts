const waiting: string[] = [];
let listener: ((link: string) => void) | undefined;

export const isFileLink = (link: string): boolean => /^(file|content):\/\//.test(link);

/** The link with which the iOS share extension wakes the app. */
const isShareLink = (link: string): boolean => link.includes("://dataUrl=");

/** Keeps the router from showing "not found" for links that are deliveries rather than routes. */
export const routeSystemLink = (link: { path: string; initial: boolean }): string | null => {
  const { path, initial } = link;
  if (!isFileLink(path) && !isShareLink(path)) return path;
  if (listener) listener(path);
  else waiting.push(path);
  return initial ? "/" : null;
};

/** Hears the links of opened files and of shares, starting with any that launched the app. */
export const onDelivery = (next: (link: string) => void): (() => void) => {
  listener = next;
  for (const link of waiting.splice(0)) next(link);
  return () => {
    listener = undefined;
  };
};
