export type Provider = { name: string; baseUrl: string; model: string };

const ANTHROPIC = "https://api.anthropic.com/v1";
export const OPENROUTER = "https://openrouter.ai/api/v1";

/** Each address speaks OpenAI's chat protocol. Each model is the provider's quick, cheap one. */
export const PROVIDERS: readonly Provider[] = [
  { name: "OpenAI", baseUrl: "https://api.openai.com/v1", model: "gpt-5.4-mini" },
  { name: "Anthropic", baseUrl: ANTHROPIC, model: "claude-haiku-5-5" },
  {
    name: "Gemini",
    baseUrl: "https://generativelanguage.googleapis.com/v1beta/openai",
    model: "gemini-3.5-flash-lite",
  },
  { name: "OpenRouter", baseUrl: OPENROUTER, model: "openai/gpt-5.4-mini" },
];

export const headersFor = (baseUrl: string, key?: string): Record<string, string> => ({
  "Content-Type": "application/json",
  ...(key && { Authorization: `Bearer ${key}` }),
  ...(baseUrl === ANTHROPIC && { "anthropic-dangerous-direct-browser-access": "true" }),
});
