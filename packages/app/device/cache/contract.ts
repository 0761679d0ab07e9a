/** Disposable text, up to megabytes. The system may drop any of it, so neither call rejects. */
export type Cache = {
  get(key: string): Promise<string | undefined>;
  set(key: string, text: string): Promise<void>;
};
