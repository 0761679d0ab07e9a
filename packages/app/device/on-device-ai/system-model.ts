import { requireNativeModule } from "expo";
import type { Availability } from "./contract";

/** apps/expo/modules/system-model. On iOS it has only `availability`. */
export const systemModel = requireNativeModule<{
  availability(): Promise<Availability>;
  download(): Promise<void>;
  generate(prompt: string, maxTokens: number): Promise<string>;
}>("SystemModel");

/** ML Kit throws on a phone that lacks the system service behind Gemini Nano. */
export const availability = (): Promise<Availability> =>
  systemModel.availability().catch(() => "unsupported");
