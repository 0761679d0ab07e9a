import fs from "node:fs";
import path from "node:path";
import { disk } from "./disk";
import { documentUri } from "./file-system";
import { phone } from "./phone";

const inCloud = (name: string) => {
  const file = disk.path("cloud", name);
  disk.reach(file);
  return file;
};

/** Android: the app's own module that lists a picked folder. */
export const DocumentTree = {
  list: async () =>
    fs.readdirSync(inCloud("")).map((name) => {
      const { size, mtimeMs } = fs.statSync(inCloud(name));
      return { name, uri: documentUri(name), size, modifiedAt: Math.floor(mtimeMs) };
    }),
};

const inDocuments = (name: string, scope: string) => {
  if (scope !== "documents") throw new Error("The Files app shows only the Documents scope");
  return inCloud(path.join("Documents", name));
};

/** iOS: the native half of react-native-cloud-storage. */
export const CloudStorageCloudKit = {
  isCloudAvailable: async () => disk.cloudReachable,
  fileExists: async (name: string, scope: string) => fs.existsSync(inDocuments(name, scope)),
  listFiles: async (name: string, scope: string) => fs.readdirSync(inDocuments(name, scope)),
  readFile: async (name: string, scope: string) =>
    new TextDecoder("utf-8", { fatal: true }).decode(fs.readFileSync(inDocuments(name, scope))),
  statFile: async (name: string, scope: string) => {
    const { size, mtimeMs, birthtimeMs } = fs.statSync(inDocuments(name, scope));
    return { size, mtimeMs, birthtimeMs, isFile: true, isDirectory: false };
  },
  createDirectory: async (name: string, scope: string) =>
    void fs.mkdirSync(inDocuments(name, scope), { recursive: true }),
  deleteFile: async (name: string, scope: string) => {
    const file = inDocuments(name, scope);
    disk.change(file, () => fs.rmSync(file));
  },
  /** Foundation writes a temporary file elsewhere on the volume, and swaps it in. */
  createFile: async (name: string, text: string, scope: string) => {
    const file = inDocuments(name, scope);
    const temporary = inCloud("temporary");
    try {
      disk.change(temporary, () => fs.writeFileSync(temporary, ""));
      disk.writeInPlace(temporary, Buffer.from(text));
      disk.change(file, () => fs.renameSync(temporary, file));
    } finally {
      fs.rmSync(temporary, { force: true });
    }
  },
  /** Here a placeholder holds the text that the download brings. */
  triggerSync: async (name: string, scope: string) => {
    if (!phone.online) return;
    const [placeholder, file] = [inDocuments(`.${name}.icloud`, scope), inDocuments(name, scope)];
    setImmediate(() => fs.renameSync(placeholder, file));
  },
};
