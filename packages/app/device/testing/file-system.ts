// Stands in for the native half of expo-file-system, with the habits that its sources show.
import fs from "node:fs";
import path from "node:path";
import { fileURLToPath, pathToFileURL } from "node:url";
import { asStored, disk } from "./disk";
import { phone } from "./phone";

/** A cloud drive's folder on Android. Its documents have ids that say nothing of their names. */
export const TREE_URI = "content://drive.test/tree/root/";

export const documentUri = (name: string) =>
  `${TREE_URI}document/${Buffer.from(name).toString("hex")}`;

export const uriOf = (file: string) => pathToFileURL(file).href;

export const pathOf = (uri: string) =>
  uri.startsWith(TREE_URI)
    ? disk.path("cloud", Buffer.from(uri.split("document/")[1] ?? "", "hex").toString())
    : asStored(fileURLToPath(uri));

const statOf = (file: string) => {
  disk.reach(file);
  return fs.statSync(file, { throwIfNoEntry: false });
};

class NativePath {
  constructor(public uri: string) {}

  get path() {
    return pathOf(this.uri);
  }

  get isDocument() {
    return this.uri.startsWith("content:");
  }

  get exists() {
    return (!this.isDocument || disk.cloudReachable) && fs.existsSync(this.path);
  }

  validatePath() {}

  delete() {
    disk.change(this.path, () => fs.rmSync(this.path));
  }

  refuseDocuments() {
    if (this.isDocument) throw new Error("This method cannot be used with content URIs");
  }
}

class FileSystemFile extends NativePath {
  get size() {
    return statOf(this.path)?.size ?? null;
  }

  info() {
    const stat = statOf(this.path);
    return { exists: !!stat, size: stat?.size, modificationTime: stat && Math.floor(stat.mtimeMs) };
  }

  async text() {
    disk.reach(this.path);
    return fs.readFileSync(this.path, "utf8");
  }

  async bytes() {
    disk.reach(this.path);
    return new Uint8Array(fs.readFileSync(this.path));
  }

  /** Not atomic, and on a document it does not truncate. */
  async write(text: string) {
    if (!this.exists) this.refuseDocuments();
    if (!this.isDocument) disk.change(this.path, () => fs.writeFileSync(this.path, ""));
    disk.writeInPlace(this.path, Buffer.from(text));
  }

  open(mode: string) {
    if (mode === "wt") disk.change(this.path, () => fs.truncateSync(this.path));
    return {
      writeBytes: async (bytes: Uint8Array) => disk.writeInPlace(this.path, bytes),
      close: () => undefined,
    };
  }

  rename(name: string) {
    this.moveSync(new FileSystemFile(uriOf(path.join(path.dirname(this.path), name))));
  }

  /** Overwriting is two changes: a delete, and then a rename. */
  moveSync(target: FileSystemFile, { overwrite = false } = {}) {
    this.refuseDocuments();
    if (target.exists && !overwrite) throw new Error("The destination already exists");
    if (target.exists) target.delete();
    disk.change(this.path, () => fs.renameSync(this.path, target.path));
    this.uri = target.uri;
  }

  async move(target: FileSystemFile, options?: { overwrite?: boolean }) {
    this.moveSync(target, options);
  }
}

class FileSystemDirectory extends NativePath {
  create({ intermediates = false, idempotent = false } = {}) {
    this.refuseDocuments();
    if (this.exists && idempotent) return;
    disk.change(this.path, () => fs.mkdirSync(this.path, { recursive: intermediates }));
  }

  /** Android adds the type's extension, and numbers a name that is taken. */
  createFile(wanted: string, mimeType: string | null) {
    const typed = mimeType === "application/octet-stream" ? wanted : `${wanted}.txt`;
    const name = fs.existsSync(path.join(this.path, typed)) ? `${typed} (1)` : typed;
    disk.change(this.path, () => fs.writeFileSync(path.join(this.path, name), ""));
    return { uri: documentUri(name) };
  }

  listAsRecords() {
    disk.reach(this.path);
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: uriOf(path.join(this.path, entry.name)),
    }));
  }
}

export const legacyFileSystem = {
  readDirectoryAsync: async (uri: string) => {
    disk.reach(pathOf(uri));
    return fs.readdirSync(pathOf(uri));
  },
};

export const FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  get documentDirectory() {
    return uriOf(disk.path("device/Documents/"));
  },
  get cacheDirectory() {
    return uriOf(disk.path("device/Caches/"));
  },
  pickDirectoryAsync: async () => {
    if (!phone.pickedFolder) throw new Error("The file picker was cancelled by the user");
    return { uri: phone.pickedFolder };
  },
};
