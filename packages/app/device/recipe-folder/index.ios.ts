import { Directory, Paths } from "expo-file-system";
import type { RecipeFolders } from "./contract";
import { openICloudFolder } from "./icloud-folder";
import { createLocalFolder } from "./local-folder";

/** iOS forgets a picked folder at the next launch, so the cloud folder is the app's own in iCloud. */
export const recipeFolders = {
  device: createLocalFolder(new Directory(Paths.document, "recipes")),
  bases: createLocalFolder(new Directory(Paths.document, "cloud-bases")),
  openCloud: openICloudFolder,
  chooseCloud: async () => (await openICloudFolder()) !== undefined,
  exclusively: (work) => work(),
} satisfies RecipeFolders;
