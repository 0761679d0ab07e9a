import { settingsSchema } from "@recipe-writer/core/schemas";
import { storedAtom } from "./stored-atom";

export const settingsAtom = storedAtom({
  key: "settings",
  version: 1,
  schema: settingsSchema,
  initial: { storage: "device", aiSource: "server", ownKeyRef: "", units: "metric" },
});
