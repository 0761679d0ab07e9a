import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { onDeviceAi } from "../device/on-device-ai";
import type { Availability } from "../device/on-device-ai/contract";

const QUERY_KEY = ["on-device-ai"];
const RECHECK_MS = 3_000;

/** The state changes outside the app, so it is asked for again until the model is there. */
export const useOnDeviceAi = (): Availability => {
  const { data } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => onDeviceAi.availability(),
    refetchInterval: ({ state }) =>
      state.data === "available" || state.data === "unsupported" ? false : RECHECK_MS,
  });
  return data ?? "available";
};

export const useOnDeviceAiDownload = (
  onError: (error: Error) => void,
): { start(): void; isRunning: boolean } => {
  const queryClient = useQueryClient();
  const { mutate, isPending } = useMutation({
    mutationFn: () => onDeviceAi.download(),
    onError,
    onSettled: () => queryClient.invalidateQueries({ queryKey: QUERY_KEY }),
  });
  return { start: () => mutate(), isRunning: isPending };
};
