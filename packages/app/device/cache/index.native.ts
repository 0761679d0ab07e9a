import { Directory, Paths } from "expo-file-system";
import { createLocalFolder } from "../recipe-folder/local-folder";
import type { Cache } from "./contract";

const folder = createLocalFolder(new Directory(Paths.cache, "texts"));

// "%" is kept out because the file system library decodes it on some paths and not on others.
const nameOf = (key: string): string => `${encodeURIComponent(key).replaceAll("%", "_")}.txt`;

export const cache = {
  get: (key) => folder.read(nameOf(key)).catch(() => undefined),
  set: async (key, text) => void (await folder.write(nameOf(key), text).catch(() => undefined)),
} satisfies Cache;
