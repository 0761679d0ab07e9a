export type Log = (line: string) => void;

const framesOf = (error: Error): string[] =>
  (error.stack ?? "")
    .replace(error.message, "")
    .split("\n")
    .filter((line) => line.startsWith("    at "));

/** An error's kind and origin. Its message is left out, since it may quote a key or a recipe. */
export const describeError = (error: unknown): string => {
  if (!(error instanceof Error)) return typeof error;
  const kind = "code" in error ? `${error.name} ${error.code}` : error.name;
  const cause = error.cause === undefined ? [] : [`  caused by ${describeError(error.cause)}`];
  return [kind, ...framesOf(error), ...cause].join("\n");
};
