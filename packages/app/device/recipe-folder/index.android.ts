import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { Directory, Paths } from "expo-file-system";
import type { RecipeFolder, RecipeFolders } from "./contract";
import { createJournalledFolder } from "./journalled-folder";
import { createLocalFolder } from "./local-folder";
import { createPickedFolder } from "./picked-folder";
import { readIfThere } from "./read-if-there";

const CHOICE = "picked-folder.txt";

const cloudState = new Directory(Paths.document, "cloud");
const choices = createLocalFolder(cloudState);
// One per folder, since each keeps its calls in order.
const opened = new Map<string, RecipeFolder>();

const openPicked = async (): Promise<RecipeFolder | undefined> => {
  const uri = await readIfThere(choices, CHOICE);
  if (uri === undefined || !new Directory(uri).exists) return undefined;
  const id = await digestStringAsync(CryptoDigestAlgorithm.SHA256, uri);
  if (!opened.has(uri)) {
    const journals = createLocalFolder(new Directory(cloudState, id));
    opened.set(uri, createJournalledFolder(createPickedFolder(uri), journals));
  }
  return opened.get(uri);
};

/** The cloud folder is any that the cook picks. Android keeps the grant across restarts. */
export const recipeFolders = {
  device: createLocalFolder(new Directory(Paths.document, "recipes")),
  bases: createLocalFolder(new Directory(Paths.document, "cloud-bases")),
  openCloud: () => openPicked().catch(() => undefined),
  chooseCloud: async () => {
    // Closing the picker rejects.
    const picked = await Directory.pickDirectoryAsync().catch(() => undefined);
    if (picked) await choices.write(CHOICE, picked.uri);
    return picked !== undefined;
  },
  exclusively: (work) => work(),
} satisfies RecipeFolders;
