import { createWriteStream } from "node:fs";
import { type FileHandle, open, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { GGML_TYPE, type GgufTensor, ggufHeader, paddingAfter } from "./gguf-header";
import { readLlamaMetadata } from "./llama-metadata";
import { q8Bytes, quantiseQ8, widenBfloat16 } from "./quantise";
import { listTensors, readRows, type StoredTensor, WEIGHTS_FILE } from "./safetensors";

const GGUF_NAMES: Record<string, string> = {
  "model.embed_tokens": "token_embd",
  "model.norm": "output_norm",
  lm_head: "output",
  input_layernorm: "attn_norm",
  "self_attn.q_proj": "attn_q",
  "self_attn.k_proj": "attn_k",
  "self_attn.v_proj": "attn_v",
  "self_attn.o_proj": "attn_output",
  post_attention_layernorm: "ffn_norm",
  "mlp.gate_proj": "ffn_gate",
  "mlp.up_proj": "ffn_up",
  "mlp.down_proj": "ffn_down",
};

const describe = ({ name, rows, columns }: StoredTensor): GgufTensor => {
  const [, layer, part = ""] = /^(?:model\.layers\.(\d+)\.)?(.+)\.weight$/.exec(name) ?? [];
  if (!GGUF_NAMES[part]) throw new Error(`it can't be converted: ${name} is not part of a Llama`);
  const ggufName = `${layer ? `blk.${layer}.` : ""}${GGUF_NAMES[part]}.weight`;
  return rows === 1
    ? { name: ggufName, shape: [columns], type: GGML_TYPE.f32, bytes: columns * 4 }
    : {
        name: ggufName,
        shape: [rows, columns],
        type: GGML_TYPE.q8_0,
        bytes: q8Bytes(rows * columns),
      };
};

/** Transformers rotates a head's first half against its second, and llama.cpp its neighbours. */
const interleaveHalves = (head: Uint16Array, columns: number): Uint16Array => {
  const half = head.length / columns / 2;
  const woven = new Uint16Array(head.length);
  for (let row = 0; row < half * 2; row++) {
    const target = (row % half) * 2 + Math.floor(row / half);
    woven.set(head.subarray(row * columns, (row + 1) * columns), target * columns);
  }
  return woven;
};

/** One head's rows at a time, which takes about a millisecond: the server keeps answering. */
async function* convertTensor(
  file: FileHandle,
  tensor: StoredTensor,
  headSize: number,
): AsyncGenerator<Uint8Array> {
  const { name, rows, columns } = tensor;
  const rotated = /[qk]_proj/.test(name);
  for (let first = 0; first < rows; first += headSize) {
    const stored = await readRows(file, tensor, first, Math.min(headSize, rows - first));
    const weights = widenBfloat16(rotated ? interleaveHalves(stored, columns) : stored);
    yield new Uint8Array((rows === 1 ? weights : quantiseQ8(weights)).buffer);
  }
  yield paddingAfter(describe(tensor).bytes);
}

/** Writes the Llama model in a Transformers folder as an 8-bit GGUF file, whole or not at all. */
export const convertToGguf = async (
  folder: string,
  target: string,
  signal: AbortSignal,
): Promise<void> => {
  const { headSize, metadata } = await readLlamaMetadata(folder);
  const file = await open(join(folder, WEIGHTS_FILE));
  const draft = `${target}.${process.pid}.part`;
  async function* contents(): AsyncGenerator<Uint8Array> {
    const tensors = await listTensors(file);
    yield ggufHeader(metadata, tensors.map(describe));
    for (const tensor of tensors) yield* convertTensor(file, tensor, headSize);
  }
  try {
    await pipeline(contents, createWriteStream(draft, { flush: true }), { signal });
    await rename(draft, target);
  } finally {
    await Promise.all([file.close(), rm(draft, { force: true })]);
  }
};
