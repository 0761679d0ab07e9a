import { RecipeFileError } from "@recipe-writer/core/files";

const utf8 = new TextDecoder("utf-8", { fatal: true });

export const decodeFile = (bytes: ArrayBuffer | Uint8Array): string => {
  try {
    return utf8.decode(bytes);
  } catch (cause) {
    throw new RecipeFileError("Its text is not UTF-8. Save it again in that encoding", { cause });
  }
};
