export { fetchPageText } from "./fetch-page-text";
export { AiNotice } from "./notice";
export { useAiClient } from "./use-ai-client";
export { useAiGate } from "./use-ai-gate";
export { useQuotas } from "./use-quotas";
