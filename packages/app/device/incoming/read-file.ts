import { LIMITS } from "@recipe-writer/core/schemas";
import type { Incoming, IncomingFile } from "./contract";

type Readable = { name: string; size: number; text(): Promise<string> };

const readUnlessHuge = async (file: Readable): Promise<string | undefined> =>
  file.size > LIMITS.fileBytes ? undefined : file.text();

/** A video sent by mistake is refused by its size, before it is read. */
export const readFile = async (file: Readable): Promise<IncomingFile> => {
  const text = await readUnlessHuge(file).catch((cause: unknown) => {
    throw new Error("Couldn't read this file", { cause });
  });
  if (text === undefined) throw new Error("This file is too large to be a recipe");
  return { name: file.name, text };
};

export const receiveFile = (file: Readable): Promise<Incoming> =>
  readFile(file).then(
    (read) => ({ kind: "file", ...read }),
    ({ message }: Error) => ({ kind: "unreadable", message }),
  );
