import { LIMITS } from "@recipe-writer/core/schemas";
import type { Incoming, IncomingFile } from "./contract";

type Readable = { name: string; size: number; text(): Promise<string> };

/** A video sent by mistake is refused by its size, before it is read. */
export const readFile = async (file: Readable): Promise<IncomingFile> => {
  if (file.size > LIMITS.fileBytes) throw new Error("This file is too large to be a recipe");
  const text = await file.text().catch((cause: unknown) => {
    throw new Error("Couldn't read this file", { cause });
  });
  return { name: file.name, text };
};

export const receiveFile = (file: Readable): Promise<Incoming> =>
  readFile(file).then(
    (read) => ({ kind: "file", ...read }),
    ({ message }: Error) => ({ kind: "unreadable", message }),
  );
