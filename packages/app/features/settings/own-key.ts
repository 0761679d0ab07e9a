import { Failure } from "@recipe-writer/core/protocol";
import type { NewId, Settings } from "@recipe-writer/core/schemas";
import { testKey } from "@recipe-writer/writer";
import type { Secrets } from "../../device/secrets/contract";
import type { OwnKeyEntry } from "./own-key-schema";

type OwnKeyParts = {
  secrets: Secrets;
  settings: { read(): Settings; change(fields: Partial<Settings>): void };
  newId: NewId;
};

type OwnKey = {
  /** Saves nothing unless the provider answers with this key. */
  testAndSave(entry: OwnKeyEntry): Promise<void>;
  remove(): Promise<void>;
};

export const createOwnKey = ({ secrets, settings, newId }: OwnKeyParts): OwnKey => {
  /** A saved key goes only to the address that it was given for. */
  const savedKeyFor = async (baseUrl: string): Promise<string | undefined> => {
    const { ownKeyRef, ownKeyProvider } = settings.read();
    return ownKeyRef && ownKeyProvider?.baseUrl === baseUrl ? secrets.get(ownKeyRef) : undefined;
  };

  // Each key gets a name of its own, so that a save cut short never pairs it with the old address.
  const save = async ({ key, ...ownKeyProvider }: OwnKeyEntry): Promise<void> => {
    const ownKeyRef = `own-key-${newId()}`;
    let unused = ownKeyRef;
    await secrets.set(ownKeyRef, key);
    try {
      const replaced = settings.read().ownKeyRef;
      settings.change({ ownKeyRef, ownKeyProvider });
      unused = replaced;
    } finally {
      if (unused) await secrets.remove(unused);
    }
  };

  return {
    testAndSave: async (entry) => {
      const key = entry.key || (await savedKeyFor(entry.baseUrl));
      if (!key) throw new Failure("key_rejected", { message: "Paste your key" });
      await testKey({ ...entry, key, fetch: (url, init) => fetch(url, init) });
      await save({ ...entry, key });
    },
    remove: async () => {
      await secrets.remove(settings.read().ownKeyRef);
      settings.change({ aiSource: "server", ownKeyRef: "", ownKeyProvider: undefined });
    },
  };
};
