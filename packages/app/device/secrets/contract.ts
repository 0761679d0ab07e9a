/** A name holds only letters, digits, ".", "-" and "_". */
export type Secrets = {
  get(name: string): Promise<string | undefined>;
  set(name: string, value: string): Promise<void>;
  remove(name: string): Promise<void>;
  /** False in a browser, where a secret lasts only until the page closes. */
  survivesRestart: boolean;
};
