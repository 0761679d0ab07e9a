import { showWarning } from "@recipe-writer/ui";
import { useEffect } from "react";
import { onUnreadableValue } from "../atoms/stored-atom";

export const DamagedStorageWarning = (): null => {
  useEffect(
    () =>
      onUnreadableValue((key) =>
        showWarning(`Couldn't read the stored ${key}, so it starts afresh. A copy was kept.`),
      ),
    [],
  );
  return null;
};
