import { useEffect, useEffectEvent } from "react";
import type { PickRecipeFile, UseIncoming } from "./contract";
import { readFile, receiveFile } from "./read-file";

/** No app shares into a page, but files can be dropped on it. */
export const useIncoming = ((listener) => {
  const deliver = useEffectEvent(listener);
  useEffect(() => {
    const allowFiles = (event: DragEvent): void => {
      if (event.dataTransfer?.types.includes("Files")) event.preventDefault();
    };
    const receive = async (event: DragEvent): Promise<void> => {
      allowFiles(event);
      for (const file of [...(event.dataTransfer?.files ?? [])]) deliver(await receiveFile(file));
    };
    window.addEventListener("dragover", allowFiles);
    window.addEventListener("drop", receive);
    return () => {
      window.removeEventListener("dragover", allowFiles);
      window.removeEventListener("drop", receive);
    };
  }, []);
}) satisfies UseIncoming;

export const pickRecipeFile = (async () => {
  const input = Object.assign(document.createElement("input"), { type: "file", accept: ".recipe" });
  await new Promise((resolve) => {
    input.addEventListener("change", resolve);
    input.addEventListener("cancel", resolve);
    input.click();
  });
  const file = input.files?.[0];
  return file && readFile(file);
}) satisfies PickRecipeFile;
