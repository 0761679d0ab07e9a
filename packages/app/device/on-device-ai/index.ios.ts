import type { AppleFoundationModels } from "@react-native-ai/apple";
import { TurboModuleRegistry } from "react-native";
import { z } from "zod";
import type { OnDeviceAi } from "./contract";
import { sortWithModel } from "./sort-with-model";
import { MAX_REPLY_TOKENS, replySchema } from "./sorting-prompt";
import { availability } from "./system-model";

const generate = async (prompt: string): Promise<string> => {
  // The package's entry point would also bundle the AI SDK, for the sake of this one call.
  const apple = TurboModuleRegistry.getEnforcing<typeof AppleFoundationModels>("NativeAppleLLM");
  const parts = await apple.generateText([{ role: "user", content: prompt }], {
    maxTokens: MAX_REPLY_TOKENS,
    schema: { ...z.toJSONSchema(replySchema), title: "SortedLines" },
  });
  return parts.map((part) => (part.type === "text" ? part.text : "")).join("");
};

export const onDeviceAi = {
  availability,
  // iOS fetches its model by itself once Apple Intelligence is on.
  download: async () => undefined,
  sort: sortWithModel(generate),
} satisfies OnDeviceAi;
