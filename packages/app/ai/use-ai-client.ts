import { drawIcon } from "@recipe-writer/core/icon";
import { Failure } from "@recipe-writer/core/protocol";
import { type ChatModel, createChatClient } from "@recipe-writer/writer";
import { randomUUID } from "expo-crypto";
import { useAtomValue } from "jotai";
import { settingsAtom } from "../atoms/settings";
import { appStore } from "../atoms/store";
import { svgToPng } from "../device/rasterise";
import { secrets } from "../device/secrets";
import { appBackend } from "./app-backend";
import { createCannedClient } from "./canned-client";
import type { AiClient, AiSource } from "./contract";
import { countUses } from "./counted-client";
import { NO_KEY_MESSAGE } from "./gate";
import { createOwnKeyClient } from "./own-key-client";
import { createServerClient } from "./server-client";
import { counterStore } from "./use-quotas";

const CANNED_LINE_MS = 150;

export const drawOnDevice: AiClient["icon"] = async (request) => svgToPng(drawIcon(request));

const openOwnModel = async (): Promise<ChatModel> => {
  const { ownKeyRef, ownKeyProvider } = appStore.get(settingsAtom);
  const key = ownKeyRef && (await secrets.get(ownKeyRef));
  if (!key || !ownKeyProvider) throw new Failure("key_rejected", { message: NO_KEY_MESSAGE });
  return createChatClient({ ...ownKeyProvider, key, fetch: (url, init) => fetch(url, init) });
};

export const aiClients = {
  server: countUses(createServerClient(appBackend), counterStore),
  ownKey: createOwnKeyClient({ openModel: openOwnModel, newId: randomUUID, icon: drawOnDevice }),
  canned: createCannedClient({ lineMs: CANNED_LINE_MS, icon: drawOnDevice }),
} satisfies Record<AiSource, AiClient>;

/** The client that the cook chose in Settings, or in a demo build the canned one. */
export const useAiClient = (): AiClient => {
  const { aiSource } = useAtomValue(settingsAtom);
  return aiClients[process.env.EXPO_PUBLIC_DEMO === "1" ? "canned" : aiSource];
};
