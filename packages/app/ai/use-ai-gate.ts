import type { QuotaFeature } from "@recipe-writer/core/schemas";
import { atom, useAtomValue } from "jotai";
import { unwrap } from "jotai/utils";
import { settingsAtom } from "../atoms/settings";
import { useOnline } from "../device/connection";
import { secrets } from "../device/secrets";
import { type Gate, gateFor } from "./gate";
import { isSpent } from "./quota-counters";
import { useAiClient } from "./use-ai-client";
import { useModelTrouble } from "./use-model-trouble";
import { useOnDeviceAi } from "./use-on-device-ai";
import { useQuotas } from "./use-quotas";

// Settings can name a key that is gone: a browser forgets it, and backups leave it out.
const hasOwnKeyAtom = unwrap(
  atom(async (get) => {
    const { ownKeyRef } = get(settingsAtom);
    return ownKeyRef !== "" && Boolean(await secrets.get(ownKeyRef).catch(() => undefined));
  }),
  () => true,
);

/** Whether an AI action may run now. `<AiNotice>` shows the same answer to the cook. */
export const useAiGate = (feature: QuotaFeature): Gate => {
  const { source } = useAiClient();
  const online = useOnline();
  const { quotas } = useQuotas();
  return gateFor(feature, {
    source,
    online,
    onDeviceAi: useOnDeviceAi(),
    hasOwnKey: useAtomValue(hasOwnKeyAtom),
    quotaSpent: quotas.some((quota) => quota.feature === feature && isSpent(quota)),
    modelTrouble: useModelTrouble(source === "server" && online && feature !== "icon"),
  });
};
