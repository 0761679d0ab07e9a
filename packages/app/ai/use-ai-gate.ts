import type { QuotaFeature } from "@recipe-writer/core/schemas";
import { useAtomValue } from "jotai";
import { useOnline } from "../device/connection";
import { type Gate, gateFor } from "./gate";
import { isSpent } from "./quota-counters";
import { hasSavedKeyAtom } from "./saved-key";
import { useAiClient } from "./use-ai-client";
import { useModelTrouble } from "./use-model-trouble";
import { useOnDeviceAi } from "./use-on-device-ai";
import { useQuotas } from "./use-quotas";

/** Whether an AI action may run now. `<AiNotice>` shows the same answer to the cook. */
export const useAiGate = (feature: QuotaFeature): Gate => {
  const { source } = useAiClient();
  const online = useOnline();
  const { quotas } = useQuotas();
  return gateFor(feature, {
    source,
    online,
    onDeviceAi: useOnDeviceAi(),
    hasOwnKey: useAtomValue(hasSavedKeyAtom) ?? true,
    quotaSpent: quotas.some((quota) => quota.feature === feature && isSpent(quota)),
    modelTrouble: useModelTrouble(source === "server" && online && feature !== "icon"),
  });
};
