import { showError } from "@recipe-writer/ui";
import { router } from "expo-router";
import { match } from "ts-pattern";
import { useIncoming } from "../../device/incoming";
import { openFile } from "./open-file";

const startImport = (params: { url: string } | { text: string }): void =>
  router.push({ pathname: "/add-from-web", params });

/** Takes whatever another app sends to the screen that deals with it. */
export const IncomingShares = (): null => {
  useIncoming((incoming) =>
    match(incoming)
      .with({ kind: "url" }, ({ url }) => startImport({ url }))
      .with({ kind: "text" }, ({ text }) => startImport({ text }))
      .with({ kind: "file" }, (file) => openFile(file).catch(showError))
      .with({ kind: "unreadable" }, ({ message }) => showError(message))
      .exhaustive(),
  );
  return null;
};
