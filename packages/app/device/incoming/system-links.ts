const waiting: string[] = [];
let listener: ((uri: string) => void) | undefined;

export const isFileLink = (link: string): boolean => /^(file|content):\/\//.test(link);

/** The link with which the iOS share extension wakes the app. */
const isShareLink = (link: string): boolean => link.includes("://dataUrl=");

/** Keeps the router from showing "not found" for links that are deliveries rather than routes. */
export const routeSystemLink = (link: { path: string; initial: boolean }): string | null => {
  const { path, initial } = link;
  if (isFileLink(path)) {
    if (listener) listener(path);
    else waiting.push(path);
  } else if (!isShareLink(path)) return path;
  return initial ? "/" : null;
};

/** Hears files opened with the app, starting with any that launched it. */
export const onFileOpened = (next: (uri: string) => void): (() => void) => {
  listener = next;
  for (const uri of waiting.splice(0)) next(uri);
  return () => {
    listener = undefined;
  };
};
