import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { z } from "zod";
import type { GgufValue } from "./gguf-header";
import { type Encoding, Q4_0, Q8_0 } from "./quantise";

export const DESCRIPTION_FILES = [
  "config.json",
  "tokenizer.json",
  "tokenizer_config.json",
] as const;

const sharedConfig = z.object({
  rope_scaling: z.null().optional(),
  hidden_size: z.int().multipleOf(32),
  intermediate_size: z.int().multipleOf(32),
  max_position_embeddings: z.int(),
  num_attention_heads: z.int(),
  num_key_value_heads: z.int(),
  num_hidden_layers: z.int(),
  rms_norm_eps: z.number(),
  rope_theta: z.number(),
  vocab_size: z.int(),
  bos_token_id: z.int(),
  eos_token_id: z.int(),
});

const configSchema = z.discriminatedUnion("model_type", [
  sharedConfig.extend({ model_type: z.literal("llama") }),
  // Granite is a Llama with four scale factors.
  sharedConfig.extend({
    model_type: z.literal("granite"),
    attention_multiplier: z.number(),
    embedding_multiplier: z.number(),
    residual_multiplier: z.number(),
    logits_scaling: z.number(),
  }),
]);

const byteLevel = z.object({ type: z.literal("ByteLevel") });

/** llama.cpp knows ways of splitting text by name. SmolLM2 is too small to survive 4 bits. */
const FAMILIES = {
  llama: {
    splitterName: "smollm",
    splitter: z.object({
      pretokenizers: z.tuple([z.object({ type: z.literal("Digits") }), byteLevel]),
    }),
    matrices: Q8_0,
    isSharded: false,
  },
  granite: { splitterName: "refact", splitter: byteLevel, matrices: Q4_0, isSharded: true },
};

export type Layout = {
  headSize: number;
  matrices: Encoding;
  isSharded: boolean;
  metadata: Record<string, GgufValue>;
};

const tokenizerSchema = z.object({
  added_tokens: z.array(z.object({ id: z.int(), content: z.string() })),
  model: z.object({
    vocab: z.record(z.string(), z.int()),
    merges: z.array(z.union([z.string(), z.array(z.string()).transform((pair) => pair.join(" "))])),
  }),
});

const TOKEN_TYPE = { normal: 1, control: 3 } as const;

const readJson = async <T>(folder: string, file: string, schema: z.ZodType<T>): Promise<T> => {
  const parsed = schema.safeParse(JSON.parse(await readFile(join(folder, file), "utf8")));
  if (parsed.success) return parsed.data;
  const field = parsed.error.issues[0]?.path.join(".");
  throw new Error(`it can't be converted (${field} in ${file}), so name a GGUF of it instead`);
};

/** What llama.cpp needs to know about the model in a Transformers folder, apart from weights. */
export const readLlamaMetadata = async (folder: string): Promise<Layout> => {
  const [configFile, tokenizerFile, chatFile] = DESCRIPTION_FILES;
  const config = await readJson(folder, configFile, configSchema);
  const family = config.model_type;
  const { splitter, splitterName, matrices, isSharded } = FAMILIES[family];
  const { model, added_tokens: added } = await readJson(
    folder,
    tokenizerFile,
    tokenizerSchema.extend({ pre_tokenizer: splitter }),
  );
  const chat = await readJson(folder, chatFile, z.object({ chat_template: z.string() }));

  const tokens = Array.from({ length: config.vocab_size }, (_, id) => `[PAD${id}]`);
  const types: number[] = tokens.map(() => TOKEN_TYPE.normal);
  for (const [token, id] of Object.entries(model.vocab)) tokens[id] = token;
  for (const { id, content } of added) [tokens[id], types[id]] = [content, TOKEN_TYPE.control];

  const headSize = config.hidden_size / config.num_attention_heads;
  return {
    headSize,
    matrices,
    isSharded,
    metadata: {
      "general.architecture": { text: family },
      ...(config.model_type === "granite" && {
        "granite.attention.scale": { f32: config.attention_multiplier },
        "granite.embedding_scale": { f32: config.embedding_multiplier },
        "granite.residual_scale": { f32: config.residual_multiplier },
        "granite.logit_scale": { f32: config.logits_scaling },
      }),
      [`${family}.block_count`]: { u32: config.num_hidden_layers },
      [`${family}.context_length`]: { u32: config.max_position_embeddings },
      [`${family}.embedding_length`]: { u32: config.hidden_size },
      [`${family}.feed_forward_length`]: { u32: config.intermediate_size },
      [`${family}.attention.head_count`]: { u32: config.num_attention_heads },
      [`${family}.attention.head_count_kv`]: { u32: config.num_key_value_heads },
      [`${family}.attention.layer_norm_rms_epsilon`]: { f32: config.rms_norm_eps },
      [`${family}.rope.freq_base`]: { f32: config.rope_theta },
      [`${family}.rope.dimension_count`]: { u32: headSize },
      [`${family}.vocab_size`]: { u32: config.vocab_size },
      "tokenizer.ggml.model": { text: "gpt2" },
      "tokenizer.ggml.pre": { text: splitterName },
      "tokenizer.ggml.tokens": { texts: tokens },
      "tokenizer.ggml.token_type": { i32s: types },
      "tokenizer.ggml.merges": { texts: model.merges },
      "tokenizer.ggml.bos_token_id": { u32: config.bos_token_id },
      "tokenizer.ggml.eos_token_id": { u32: config.eos_token_id },
      "tokenizer.ggml.add_bos_token": { bool: false },
      "tokenizer.chat_template": { text: chat.chat_template },
    },
  };
};
