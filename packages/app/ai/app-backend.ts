import { HEADERS } from "@recipe-writer/core/protocol";
import { idSchema } from "@recipe-writer/core/schemas";
import { randomUUID } from "expo-crypto";
import { appStore } from "../atoms/store";
import { storedAtom } from "../atoms/stored-atom";
import { backendAddress } from "../device/backend-address";
import type { Backend } from "./backend";
import { today, utcOffsetMinutes } from "./today";

const storedIdAtom = storedAtom({
  key: "install",
  version: 1,
  schema: idSchema.nullable(),
  initial: null,
});

let installId: string | undefined;

const loadInstallId = (): string => {
  const stored = appStore.get(storedIdAtom);
  if (stored) return stored;
  const id = randomUUID();
  try {
    appStore.set(storedIdAtom, id);
  } catch {
    // On a full disk the id serves until the app closes.
  }
  return id;
};

export const appBackend: Backend = {
  address: backendAddress,
  headers: () => {
    installId ??= loadInstallId();
    return {
      [HEADERS.installId]: installId,
      [HEADERS.dayKey]: today(),
      [HEADERS.utcOffset]: String(utcOffsetMinutes()),
    };
  },
};
