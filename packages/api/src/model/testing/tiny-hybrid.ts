import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { type GgufValue, ggufHeader, paddingAfter } from "../convert/gguf-header";
import { readLlamaMetadata } from "../convert/llama-metadata";
import { F32 } from "../convert/quantise";
import { HEAD_SIZE, tinyLlamaFiles, WIDTH, weightAt, writeFolder } from "./tiny-llama";

const CONVOLUTION = 3;
const SQUARE = [WIDTH, WIDTH];

const layer = (at: number, own: Record<string, number[]>) =>
  Object.entries({
    attn_norm: [WIDTH],
    ffn_norm: [WIDTH],
    ffn_gate: SQUARE,
    ffn_up: SQUARE,
    ffn_down: SQUARE,
    ...own,
  }).map(([name, shape]) => [`blk.${at}.${name}`, shape] as const);

/** Writes an LFM2 with made-up weights. Like Qwen3.5, it has a recurrent layer beside one of attention. */
export const writeTinyHybrid = async (folder: string) => {
  const llama = await readLlamaMetadata(await writeFolder(folder, tinyLlamaFiles()));
  const metadata: Record<string, GgufValue> = {
    ...Object.fromEntries(
      Object.entries(llama.metadata).map(([key, value]) => [key.replace(/^llama/, "lfm2"), value]),
    ),
    "general.architecture": { text: "lfm2" },
    "lfm2.block_count": { u32: 2 },
    "lfm2.attention.head_count_kv": { i32s: [0, WIDTH / HEAD_SIZE] },
    "lfm2.shortconv.l_cache": { u32: CONVOLUTION },
  };
  const { u32: vocabulary } = llama.metadata["llama.vocab_size"] as { u32: number };
  const tensors = [
    ["token_embd", [vocabulary, WIDTH]] as const,
    ["token_embd_norm", [WIDTH]] as const,
    ...layer(0, {
      "shortconv.conv": [WIDTH, CONVOLUTION],
      "shortconv.in_proj": [3 * WIDTH, WIDTH],
      "shortconv.out_proj": SQUARE,
    }),
    ...layer(1, {
      attn_q: SQUARE,
      attn_k: SQUARE,
      attn_v: SQUARE,
      attn_output: SQUARE,
      attn_q_norm: [HEAD_SIZE],
      attn_k_norm: [HEAD_SIZE],
    }),
  ].map(([name, shape]) => {
    const length = [...shape].reduce((product, size) => product * size);
    const data = F32.encode(Float32Array.from({ length }, (_, at) => weightAt(at) / 8));
    return {
      name: `${name}.weight`,
      shape: [...shape],
      type: F32.ggmlType,
      bytes: data.length,
      data,
    };
  });
  const path = join(folder, "hybrid.gguf");
  await writeFile(path, [
    ggufHeader(metadata, tensors),
    ...tensors.flatMap(({ data }) => [data, paddingAfter(data.length)]),
  ]);
  return path;
};
