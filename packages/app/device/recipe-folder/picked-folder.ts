import { isRecipeFileName } from "@recipe-writer/core/files";
import { requireNativeModule } from "expo";
import { Directory, File, FileMode } from "expo-file-system";
import type { FolderEntry } from "./contract";
import { decodeFile } from "./decode-file";
import type { InPlaceFolder } from "./journalled-folder";

type Document = FolderEntry & { uri: string };

// expo-file-system names a document after its URI, which is opaque on cloud drives, and lists a
// folder that has gone as empty. This is apps/expo/modules/document-tree.
const documentTree = requireNativeModule<{ list(treeUri: string): Promise<Document[]> }>(
  "DocumentTree",
);

const toEntry = ({ name, size, modifiedAt }: Document): FolderEntry => ({ name, size, modifiedAt });

/** `File.write` does not truncate here, so a shorter text would keep the old one's tail. */
const overwrite = async (file: File, text: string): Promise<void> => {
  const handle = file.open(FileMode.Truncate);
  try {
    await handle.writeBytes(new TextEncoder().encode(text));
  } finally {
    handle.close();
  }
};

/** A folder from Android's picker. It cannot rename, so its writes are not whole by themselves. */
export const createPickedFolder = (treeUri: string): InPlaceFolder => {
  let lastListed = new Map<string, Document>();

  const listDocuments = async (): Promise<Map<string, Document>> => {
    const documents = await documentTree.list(treeUri);
    lastListed = new Map(documents.map((document) => [document.name, document]));
    return lastListed;
  };
  const find = async (name: string): Promise<Document | undefined> =>
    (await listDocuments()).get(name);
  const findExisting = async (name: string): Promise<Document> => {
    const document = await find(name);
    if (!document) throw new Error(`${name} is not in the cloud folder`);
    return document;
  };
  // Listing again for each read would make a rescan quadratic.
  const readBytes = async (name: string): Promise<Uint8Array> =>
    new File((lastListed.get(name) ?? (await findExisting(name))).uri).bytes();

  return {
    list: async () =>
      [...(await listDocuments()).values()]
        .filter(({ name }) => isRecipeFileName(name))
        .map(toEntry),
    stat: async (name) => {
      const document = await find(name);
      return document && toEntry(document);
    },
    readBytes,
    read: (name) => readBytes(name).then(decodeFile),
    write: async (name, text) => {
      const existing = await find(name);
      // With any other type, Android adds that type's extension to the name.
      const file = existing
        ? new File(existing.uri)
        : new Directory(treeUri).createFile(name, "application/octet-stream");
      await overwrite(file, text);
      return toEntry(await findExisting(name));
    },
    remove: async (name) => {
      const document = await find(name);
      if (document) new File(document.uri).delete();
    },
  };
};
