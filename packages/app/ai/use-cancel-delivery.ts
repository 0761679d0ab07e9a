import { useAtomValue } from "jotai";
import { useEffect } from "react";
import { useOnline } from "../device/connection";
import { aiClients } from "./use-ai-client";
import { hasUndeliveredCancelsAtom } from "./use-quotas";

const AGAIN_MS = 10_000;

/** Keeps trying the cancels that did not reach the backend, also after a restart. */
export const useCancelDelivery = (): void => {
  const online = useOnline();
  const isDue = useAtomValue(hasUndeliveredCancelsAtom) && online;
  useEffect(() => {
    if (!isDue) return undefined;
    const { deliverCancels } = aiClients.server;
    void deliverCancels();
    const timer = setInterval(deliverCancels, AGAIN_MS);
    return () => clearInterval(timer);
  }, [isDue]);
};
