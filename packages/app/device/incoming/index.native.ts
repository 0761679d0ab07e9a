import { getDocumentAsync } from "expo-document-picker";
import { File } from "expo-file-system";
import { getShareExtensionKey, parseShareIntent, ShareIntentModule } from "expo-share-intent";
import { useEffect, useEffectEvent } from "react";
import type { Incoming, PickRecipeFile, UseIncoming } from "./contract";
import { readFile, receiveFile } from "./read-file";
import { readSharedText } from "./shared-text";
import { isFileLink, onDelivery } from "./system-links";

const receiveOpened = async (uri: string): Promise<Incoming> => {
  const file = new File(uri);
  const incoming = await receiveFile(file);
  // iOS hands over a copy, and leaves it to the app to clear.
  if (uri.includes("/Documents/Inbox/") && uri.startsWith("file:") && file.exists) file.delete();
  return incoming;
};

// The library's own hook asks again whenever the app comes to the front, so it can hear one twice.
export const useIncoming = ((listener) => {
  const deliver = useEffectEvent(listener);
  useEffect(() => {
    const key = getShareExtensionKey();
    const shares = ShareIntentModule?.addListener("onChange", async ({ value }) => {
      ShareIntentModule?.clearShareIntent(key);
      const { text, files } = parseShareIntent(value, {});
      // On Android a text file that is opened also arrives here, as its own address.
      if (text && !isFileLink(text)) deliver(readSharedText(text));
      for (const { path } of files ?? []) deliver(await receiveFile(new File(path)));
    });
    const stopDeliveries = onDelivery(async (link) => {
      if (isFileLink(link)) deliver(await receiveOpened(link));
      else ShareIntentModule?.getShareIntent(link);
    });
    // Android announces a share by itself, unless it came before the app was ready.
    if (ShareIntentModule?.hasShareIntent(key)) ShareIntentModule.getShareIntent("");
    return () => {
      shares?.remove();
      stopDeliveries();
    };
  }, []);
}) satisfies UseIncoming;

export const pickRecipeFile = (async () => {
  // Android knows no type for ".recipe", so any filter would grey such files out.
  const { assets } = await getDocumentAsync({ type: "*/*" });
  const picked = assets?.[0];
  return picked && { ...(await readFile(new File(picked.uri))), name: picked.name };
}) satisfies PickRecipeFile;
