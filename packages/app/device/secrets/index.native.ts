import * as SecureStore from "expo-secure-store";
import type { Secrets } from "./contract";

// Readable while the phone is locked, since writing goes on then, and left out of backups.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const secrets = {
  get: async (name) => (await SecureStore.getItemAsync(name, options)) ?? undefined,
  set: (name, value) => SecureStore.setItemAsync(name, value, options),
  remove: (name) => SecureStore.deleteItemAsync(name, options),
  survivesRestart: true,
} satisfies Secrets;
