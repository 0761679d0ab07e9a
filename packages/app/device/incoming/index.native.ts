import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { useShareIntent } from "expo-share-intent";
import { useEffect, useEffectEvent } from "react";
import type { Incoming, PickRecipeFile, UseIncoming } from "./contract";
import { readFile, receiveFile } from "./read-file";
import { readSharedText } from "./shared-text";
import { isFileLink, onFileOpened } from "./system-links";

const receiveOpened = async (uri: string): Promise<Incoming> => {
  const file = new File(uri);
  const incoming = await receiveFile(file);
  // iOS hands over a copy, and leaves it to the app to clear.
  if (uri.includes("/Documents/Inbox/") && uri.startsWith("file:") && file.exists) file.delete();
  return incoming;
};

export const useIncoming = ((listener) => {
  const deliver = useEffectEvent(listener);
  const { hasShareIntent, shareIntent, resetShareIntent } = useShareIntent({
    resetOnBackground: false,
  });
  const forgetShare = useEffectEvent(resetShareIntent);

  useEffect(() => onFileOpened(async (uri) => deliver(await receiveOpened(uri))), []);

  useEffect(() => {
    if (!hasShareIntent) return;
    const { text, files } = shareIntent;
    forgetShare();
    // On Android a text file that is opened also arrives here, as its own address.
    if (text && !isFileLink(text)) deliver(readSharedText(text));
    for (const { path } of files ?? []) receiveFile(new File(path)).then((file) => deliver(file));
  }, [hasShareIntent, shareIntent]);
}) satisfies UseIncoming;

export const pickRecipeFile = (async () => {
  // Android knows no type for ".recipe", so any filter would grey such files out.
  const { assets } = await getDocumentAsync({ type: "*/*" });
  const picked = assets?.[0];
  return picked && { ...(await readFile(new File(picked.uri))), name: picked.name };
}) satisfies PickRecipeFile;
