import { FAILURE_MESSAGES } from "@recipe-writer/core/protocol";
import { DAILY_LIMITS, type QuotaFeature } from "@recipe-writer/core/schemas";
import type { Availability } from "../device/on-device-ai/contract";
import type { AiSource } from "./contract";

export const NO_KEY_MESSAGE = "Your AI key isn't set";

type Conditions = {
  source: AiSource;
  online: boolean;
  onDeviceAi: Availability;
  hasOwnKey: boolean;
  quotaSpent: boolean;
  /** The backend's own words for why it cannot write, if it cannot. */
  modelTrouble?: string;
};

export type BlockReason =
  Exclude<Availability, "available"> | "offline" | "no_key" | "daily_limit" | "no_model";

/** `blocked` is the message to show in place of the action. Empty when the action may run. */
export type Gate = { blocked?: string; reason?: BlockReason; detail?: string };

const STILL_WORKS = "You can still import from the web, write and edit by hand, and cook.";

const WORDS: Record<BlockReason, Gate> = {
  unsupported: {
    blocked: "This device doesn't support on-device AI",
    detail: `Suggesting, writing and changing recipes need it. ${STILL_WORKS}`,
  },
  system_too_old: {
    blocked: "On-device AI needs iOS 26",
    detail: `Update this device to suggest, write and change recipes. ${STILL_WORKS}`,
  },
  turned_off: {
    blocked: "Apple Intelligence is turned off",
    detail: `Turn it on in the Settings app, under Apple Intelligence & Siri. ${STILL_WORKS}`,
  },
  downloadable: {
    blocked: "On-device AI needs a download",
    detail: `The system fetches it once, and it is large, so use Wi-Fi. ${STILL_WORKS}`,
  },
  downloading: {
    blocked: "On-device AI is still downloading",
    detail: `This clears by itself when the system is done. ${STILL_WORKS}`,
  },
  offline: {
    blocked: FAILURE_MESSAGES.offline,
    detail: "Your recipes, your kitchen, editing and cooking all work without a connection.",
  },
  no_key: { blocked: NO_KEY_MESSAGE, detail: "Add it in Settings, or switch to the app's server." },
  daily_limit: { blocked: FAILURE_MESSAGES.daily_limit },
  no_model: { blocked: "The recipe server can't write yet" },
};

const COUNTED: Record<QuotaFeature, string> = {
  suggest: "rounds of suggestions",
  write: "recipes",
  change: "changes",
  icon: "icons",
};

const describeLimit = (feature: QuotaFeature): string =>
  `You've had today's ${DAILY_LIMITS[feature]} ${COUNTED[feature]}. With your own AI key there is no limit.`;

/** The longest-lasting reason comes first, so that the cook never fixes one in vain. */
const reasonFor = (feature: QuotaFeature, now: Conditions): BlockReason | undefined => {
  const usesServer = now.source === "server";
  const usesModel = feature !== "icon";
  if (usesModel && now.onDeviceAi !== "available") return now.onDeviceAi;
  if (usesModel && now.source === "ownKey" && !now.hasOwnKey) return "no_key";
  if ((usesModel || usesServer) && !now.online) return "offline";
  if (usesServer && now.quotaSpent) return "daily_limit";
  if (usesModel && usesServer && now.modelTrouble) return "no_model";
};

export const gateFor = (feature: QuotaFeature, now: Conditions): Gate => {
  const reason = reasonFor(feature, now);
  if (!reason) return {};
  const detail = reason === "daily_limit" ? describeLimit(feature) : now.modelTrouble;
  return { reason, detail, ...WORDS[reason] };
};
