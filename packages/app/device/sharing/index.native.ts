import { Directory, File, Paths } from "expo-file-system";
import { printToFileAsync } from "expo-print";
import { type SharingOptions, shareAsync } from "expo-sharing";
import { Share } from "react-native";
import { captureRef } from "react-native-view-shot";
import type { ShareOutcome, Sharing } from "./contract";

// iOS ignores a page's CSS margins, and Android ignores these.
const MARGINS = { top: 40, right: 40, bottom: 40, left: 40 };

/** The receiving app may read the file long after the sheet closes, so the system clears these. */
const outgoingFile = (name: string): File => {
  const directory = new Directory(Paths.cache, "shared");
  directory.create({ idempotent: true });
  return new File(directory, name);
};

const shareFile = async (file: File, options: SharingOptions): Promise<ShareOutcome> => {
  await shareAsync(file.uri, options);
  return "shared";
};

/** The libraries give their output a random name, which is what the other person would see. */
const shareAs = async (uri: string, name: string, type: SharingOptions): Promise<ShareOutcome> => {
  await new File(uri).move(outgoingFile(name), { overwrite: true });
  return shareFile(outgoingFile(name), type);
};

export const sharing = {
  text: async (message) => {
    await Share.share({ message });
    return "shared";
  },
  file: async ({ name, text }) => {
    const file = outgoingFile(name);
    await file.write(text);
    return shareFile(file, { mimeType: "application/octet-stream" });
  },
  pdf: async ({ name, html }) => {
    const { uri } = await printToFileAsync({ html, margins: MARGINS });
    return shareAs(uri, name, { mimeType: "application/pdf", UTI: "com.adobe.pdf" });
  },
  image: async ({ name, view }) => {
    // iOS's default way of drawing gives a blank picture for a view taller than the screen.
    const captured = await captureRef(view, { format: "png", useRenderInContext: true });
    // iOS gives a bare path, and Android a URI.
    const uri = captured.replace(/^\//, "file:///");
    return shareAs(uri, name, { mimeType: "image/png", UTI: "public.png" });
  },
} satisfies Sharing;
