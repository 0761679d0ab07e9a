import { LIMITS } from "@recipe-writer/core/schemas";
import { decodeFile } from "../recipe-folder/decode-file";
import type { Incoming, IncomingFile } from "./contract";

type Readable = { name: string; size: number; arrayBuffer(): Promise<ArrayBuffer> };

const readUnlessHuge = async (file: Readable): Promise<ArrayBuffer | undefined> =>
  file.size > LIMITS.fileBytes ? undefined : file.arrayBuffer();

/** A video sent by mistake is refused by its size, before it is read. */
export const readFile = async (file: Readable): Promise<IncomingFile> => {
  const bytes = await readUnlessHuge(file).catch((cause: unknown) => {
    throw new Error("Couldn't read this file", { cause });
  });
  if (bytes === undefined) throw new Error("This file is too large to be a recipe");
  try {
    return { name: file.name, text: decodeFile(bytes) };
  } catch (cause) {
    throw new Error(`Couldn't open the recipe file. ${(cause as Error).message}`, { cause });
  }
};

export const receiveFile = (file: Readable): Promise<Incoming> =>
  readFile(file).then(
    (read) => ({ kind: "file", ...read }),
    ({ message }: Error) => ({ kind: "unreadable", message }),
  );
