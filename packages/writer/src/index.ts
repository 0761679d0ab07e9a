export { type ChatClientOptions, createChatClient } from "./chat/client";
export { type ChatMessage, type ChatModel, type ChatRequest, Overrun } from "./chat/model";
export { PROVIDERS, type Provider } from "./chat/providers";
export { testKey } from "./chat/test-key";
export { suggestDishes } from "./suggest/suggest-dishes";
export { writeRecipe } from "./write/write-recipe";
