export type FolderEntry = {
  name: string;
  /** In bytes. */
  size: number;
  /** In milliseconds since 1970. */
  modifiedAt: number;
};

/** A file that may be readable later. The message says why it is not now, in words fit to show. */
export class UnreadFile extends Error {}

/** A flat folder of `.recipe` files. Other files in it are never listed or touched. */
export type RecipeFolder = {
  /** Rejects when the folder cannot be reached, so that "gone" never reads as "empty". */
  list(): Promise<FolderEntry[]>;
  stat(name: string): Promise<FolderEntry | undefined>;
  /** Rejects bytes that are not UTF-8, which a save would otherwise garble for good. */
  read(name: string): Promise<string>;
  /** Whole or not at all, even if the disk fills or the app is killed midway. */
  write(name: string, text: string): Promise<FolderEntry>;
  /** Removing a file that is not there succeeds. */
  remove(name: string): Promise<void>;
};

export type RecipeFolders = {
  device: RecipeFolder;
  /** Also on the device: what its recipes were when it last shared them with the cloud drive. */
  bases: RecipeFolder;
  /** Undefined while the cloud drive is not set up or cannot be reached. */
  openCloud(): Promise<RecipeFolder | undefined>;
  /** Call from a tap: it may show a folder picker. False when no cloud folder came of it. */
  chooseCloud(): Promise<boolean>;
  /** Runs while no other tab's work does. */
  exclusively<Result>(work: () => Promise<Result>): Promise<Result>;
};
