export type FolderEntry = {
  name: string;
  /** In bytes. */
  size: number;
  /** In milliseconds since 1970. */
  modifiedAt: number;
};

/** A flat folder of `.recipe` files. Other files in it are never listed or touched. */
export type RecipeFolder = {
  /** Rejects when the folder cannot be reached, so that "gone" never reads as "empty". */
  list(): Promise<FolderEntry[]>;
  stat(name: string): Promise<FolderEntry | undefined>;
  read(name: string): Promise<string>;
  /** Whole or not at all, even if the disk fills or the app is killed midway. */
  write(name: string, text: string): Promise<FolderEntry>;
  /** Removing a file that is not there succeeds. */
  remove(name: string): Promise<void>;
};

export type RecipeFolders = {
  device: RecipeFolder;
  /** Undefined while the cloud drive is not set up or cannot be reached. */
  openCloud(): Promise<RecipeFolder | undefined>;
  /** Call from a tap: it may show a folder picker. False when no cloud folder came of it. */
  chooseCloud(): Promise<boolean>;
};
