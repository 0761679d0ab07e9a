import { existsSync } from "node:fs";
import { mkdir, readdir, rm, stat } from "node:fs/promises";
import { join, resolve } from "node:path";
import { resolveModelFile } from "node-llama-cpp";
import { convertToGguf } from "./convert/convert-to-gguf";
import { DESCRIPTION_FILES, readLlamaMetadata } from "./convert/llama-metadata";
import { listShards, SHARD_INDEX, WEIGHTS_FILE } from "./convert/safetensors";

type Obtaining = {
  cacheDir: string;
  signal: AbortSignal;
  onProgress(doing: "Downloading" | "Converting", percent?: number): void;
};

const REPOSITORY = /^(?:hf:)?(\w[\w.-]*\/[\w.-]+)$/;
const ADDRESS = /^(?:hf:|https?:)/;

/** Skips what is already there, and keeps what was begun for hosts that can resume it. */
const download = async (
  uri: string,
  directory: string,
  obtaining: Obtaining,
  fileName?: string,
): Promise<string> => {
  const path = await resolveModelFile(uri, {
    directory,
    fileName,
    signal: obtaining.signal,
    cli: process.stdout.isTTY === true,
    deleteTempFileOnCancel: false,
    onProgress: ({ downloadedSize, totalSize }) =>
      obtaining.onProgress("Downloading", Math.floor((100 * downloadedSize) / (totalSize || 1))),
  });
  // A download that is stopped returns as if it had finished.
  obtaining.signal.throwIfAborted();
  return path;
};

const convertOnce = async (
  key: string,
  getFolder: () => Promise<string>,
  obtaining: Obtaining,
): Promise<string> => {
  const target = join(obtaining.cacheDir, `${key.replace(/[^\w.-]+/g, "_")}.gguf`);
  if (existsSync(target)) return target;
  await mkdir(obtaining.cacheDir, { recursive: true });
  const folder = await getFolder();
  obtaining.onProgress("Converting");
  await convertToGguf(folder, target, obtaining.signal);
  return target;
};

const convertRepository = async (repository: string, obtaining: Obtaining): Promise<string> => {
  const folder = join(obtaining.cacheDir, `${repository.replace("/", "_")}.source`);
  const fetchFolder = async (): Promise<string> => {
    const fetchFile = (file: string, onProgress: Obtaining["onProgress"]): Promise<string> =>
      download(`hf:${repository}/${file}`, folder, { ...obtaining, onProgress }, file);
    for (const file of DESCRIPTION_FILES) await fetchFile(file, () => undefined);
    // Refuses a model that cannot be converted before its gigabytes are fetched.
    const { isSharded } = await readLlamaMetadata(folder);
    if (isSharded) await fetchFile(SHARD_INDEX, () => undefined);
    const weights = isSharded ? await listShards(folder) : [WEIGHTS_FILE];
    for (const file of weights) await fetchFile(file, obtaining.onProgress);
    return folder;
  };
  const converted = await convertOnce(repository, fetchFolder, obtaining);
  await rm(folder, { recursive: true, force: true });
  return converted;
};

/** The path of a GGUF file for `MODEL_NAME`, downloading and converting it if need be. */
export const obtainModel = async (name: string, obtaining: Obtaining): Promise<string> => {
  const local = await stat(name).catch(() => undefined);
  if (local?.isFile()) return resolve(name);
  if (local) {
    const files = await Promise.all((await readdir(name)).map((file) => stat(join(name, file))));
    const mtimeMs = Math.max(...files.map((file) => file.mtimeMs));
    return convertOnce(`${resolve(name).slice(-100)}-${mtimeMs}`, async () => name, obtaining);
  }
  const repository = REPOSITORY.exec(name)?.[1];
  if (repository && !/gguf/i.test(repository)) return convertRepository(repository, obtaining);
  if (ADDRESS.test(name)) return download(name, obtaining.cacheDir, obtaining);
  throw new Error("there is no such file, and it is not a name like hf:owner/repository:Q4_K_M");
};
