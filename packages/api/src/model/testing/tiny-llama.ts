import { mkdir, writeFile } from "node:fs/promises";
import { join } from "node:path";

export const WIDTH = 64;
export const HEAD_SIZE = 32;

/** Byte-level tokenizers spell each byte as a printable character. */
const byteTokens = () => {
  let moved = 256;
  const isPrintable = (byte: number) => (byte > 32 && byte < 127) || (byte > 160 && byte !== 173);
  return Array.from({ length: 256 }, (_, byte) =>
    String.fromCharCode(isPrintable(byte) ? byte : moved++),
  );
};

const SPECIAL = ["<|im_start|>", "<|im_end|>"];
const TOKENS = [...SPECIAL, ...byteTokens(), "in"];

/** Repeatable weights between -1 and 1 that bfloat16 holds exactly. */
export const weightAt = (index: number) => (((index * 7919) % 251) - 125) / 128;

const SHAPES: Record<string, number[]> = {
  "model.embed_tokens.weight": [TOKENS.length, WIDTH],
  "model.norm.weight": [WIDTH],
  "model.layers.0.input_layernorm.weight": [WIDTH],
  "model.layers.0.post_attention_layernorm.weight": [WIDTH],
  ...Object.fromEntries(
    [
      "self_attn.q",
      "self_attn.k",
      "self_attn.v",
      "self_attn.o",
      "mlp.gate",
      "mlp.up",
      "mlp.down",
    ].map((part) => [`model.layers.0.${part}_proj.weight`, [WIDTH, WIDTH]]),
  ),
};

const safetensors = (shapes = Object.entries(SHAPES)) => {
  const index: Record<string, unknown> = { __metadata__: { format: "pt" } };
  let end = 0;
  const data = shapes.map(([name, shape]) => {
    const weights = Float32Array.from({ length: shape.reduce((a, b) => a * b) }, (_, at) =>
      weightAt(at),
    );
    const halves = Uint16Array.from(new Uint32Array(weights.buffer), (bits) => bits >>> 16);
    index[name] = { dtype: "BF16", shape, data_offsets: [end, end + halves.byteLength] };
    end += halves.byteLength;
    return Buffer.from(halves.buffer);
  });
  const header = Buffer.from(JSON.stringify(index));
  return Buffer.concat([
    Buffer.from(BigUint64Array.of(BigInt(header.length)).buffer),
    header,
    ...data,
  ]);
};

/** The files of a one-layer Llama with meaningless weights: it runs, and a grammar does the rest. */
export const tinyLlamaFiles = (config: object = {}): Record<string, string | Buffer> => ({
  "config.json": JSON.stringify({
    model_type: "llama",
    hidden_size: WIDTH,
    intermediate_size: WIDTH,
    max_position_embeddings: 8192,
    num_attention_heads: WIDTH / HEAD_SIZE,
    num_key_value_heads: WIDTH / HEAD_SIZE,
    num_hidden_layers: 1,
    rms_norm_eps: 1e-5,
    rope_theta: 10_000,
    vocab_size: TOKENS.length,
    bos_token_id: 0,
    eos_token_id: 1,
    ...config,
  }),
  "tokenizer.json": JSON.stringify({
    pre_tokenizer: { pretokenizers: [{ type: "Digits" }, { type: "ByteLevel" }] },
    added_tokens: SPECIAL.map((content, id) => ({ id, content })),
    model: {
      vocab: Object.fromEntries(TOKENS.map((token, id) => [token, id])),
      merges: [["i", "n"]],
    },
  }),
  "tokenizer_config.json": JSON.stringify({
    chat_template:
      "{% for message in messages %}{{'<|im_start|>' + message['role'] + '\n' + message['content'] + '<|im_end|>\n'}}{% endfor %}{% if add_generation_prompt %}{{ '<|im_start|>assistant\n' }}{% endif %}",
  }),
  "model.safetensors": safetensors(),
});

/** The same model as a Granite, in two shards. */
export const tinyGraniteFiles = () => {
  const { "model.safetensors": _, ...files } = tinyLlamaFiles({
    model_type: "granite",
    attention_multiplier: 0.015625,
    embedding_multiplier: 12,
    residual_multiplier: 0.22,
    logits_scaling: 8,
  });
  const shapes = Object.entries(SHAPES);
  const weightMap = shapes.map(([name], at) => [name, `${at < 5 ? "one" : "two"}.safetensors`]);
  return {
    ...files,
    "tokenizer.json": JSON.stringify({
      ...JSON.parse(String(files["tokenizer.json"])),
      pre_tokenizer: { type: "ByteLevel" },
    }),
    "model.safetensors.index.json": JSON.stringify({ weight_map: Object.fromEntries(weightMap) }),
    "one.safetensors": safetensors(shapes.slice(0, 5)),
    "two.safetensors": safetensors(shapes.slice(5)),
  };
};

export const writeFolder = async (folder: string, files: Record<string, string | Buffer>) => {
  await mkdir(folder, { recursive: true });
  for (const [name, contents] of Object.entries(files))
    await writeFile(join(folder, name), contents);
  return folder;
};
