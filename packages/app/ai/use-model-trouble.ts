import { toFailure } from "@recipe-writer/core/protocol";
import { useQuery } from "@tanstack/react-query";
import { appBackend } from "./app-backend";
import { callBackend } from "./backend";

const RECHECK_MS = 3_000;
const TRUST_MS = 60_000;

// A backend that cannot be reached blocks nothing: the action itself says so, and offers Retry.
const askHealth = async (signal: AbortSignal): Promise<string | null> => {
  try {
    await callBackend(appBackend, { url: "/health", signal });
    return null;
  } catch (cause) {
    const { code, message } = toFailure(cause);
    return code === "no_model" ? message : null;
  }
};

/** Why the backend cannot write, such as a model that is still downloading. It clears by itself. */
export const useModelTrouble = (enabled: boolean): string | undefined => {
  const { data } = useQuery({
    queryKey: ["model-trouble"],
    queryFn: ({ signal }) => askHealth(signal),
    enabled,
    staleTime: ({ state }) => (state.data ? 0 : TRUST_MS),
    refetchInterval: ({ state }) => (state.data ? RECHECK_MS : false),
  });
  return data ?? undefined;
};
