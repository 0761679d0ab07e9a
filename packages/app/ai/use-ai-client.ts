import { appBackend } from "./app-backend";
import type { AiClient } from "./contract";
import { countUses } from "./counted-client";
import { createServerClient } from "./server-client";
import { counterStore } from "./use-quotas";

const serverClient = countUses(createServerClient(appBackend), counterStore);

export const useAiClient = (): AiClient => serverClient;
