import { zodResolver } from "@hookform/resolvers/zod";
import { Failure } from "@recipe-writer/core/protocol";
import { showError, showToast } from "@recipe-writer/ui";
import { PROVIDERS } from "@recipe-writer/writer";
import { randomUUID } from "expo-crypto";
import { useAtomValue } from "jotai";
import { type UseFormReturn, useForm } from "react-hook-form";
import { hasSavedKeyAtom } from "../../ai/saved-key";
import { changeSettings, settingsAtom } from "../../atoms/settings";
import { appStore } from "../../atoms/store";
import { secrets } from "../../device/secrets";
import { createOwnKey } from "./own-key";
import { type OwnKeyEntry, ownKeySchema } from "./own-key-schema";

const ownKey = createOwnKey({
  secrets,
  settings: { read: () => appStore.get(settingsAtom), change: changeSettings },
  newId: randomUUID,
});

type OwnKeyForm = {
  form: UseFormReturn<OwnKeyEntry>;
  /** Whose key is in secure storage. */
  saved?: { baseUrl: string; model: string };
  test(): void;
  remove(): void;
};

export const useOwnKeyForm = (): OwnKeyForm => {
  const { ownKeyProvider } = useAtomValue(settingsAtom);
  const isSaved = useAtomValue(hasSavedKeyAtom);
  const { baseUrl = "", model = "" } = ownKeyProvider ?? PROVIDERS[0] ?? {};
  const form = useForm({
    resolver: zodResolver(ownKeySchema),
    defaultValues: { baseUrl, model, key: "" },
  });

  return {
    form,
    saved: isSaved ? ownKeyProvider : undefined,
    // Not a React Query mutation, whose cache would hold on to the key.
    test: form.handleSubmit(async (entry) => {
      try {
        await ownKey.testAndSave(entry);
        form.reset({ ...entry, key: "" });
        showToast("The key works");
      } catch (error) {
        const isKeyAtFault = error instanceof Failure && error.code === "key_rejected";
        form.setError(isKeyAtFault ? "key" : "root", { message: (error as Error).message });
      }
    }),
    remove: () =>
      ownKey
        .remove()
        .then(() => showToast("Key removed. The app's server writes again"), showError),
  };
};
