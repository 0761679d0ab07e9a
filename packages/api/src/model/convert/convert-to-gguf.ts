import { createWriteStream } from "node:fs";
import { type FileHandle, open, rename, rm } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { type GgufTensor, ggufHeader, paddingAfter } from "./gguf-header";
import { type Layout, readLlamaMetadata } from "./llama-metadata";
import { type Encoding, F32, Q8_0, widenBfloat16 } from "./quantise";
import { listShards, listTensors, readRows, type StoredTensor, WEIGHTS_FILE } from "./safetensors";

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

/** Four bits harm the token table most, since it also scores every reply. */
const encodingOf = ({ name, rows }: StoredTensor, { matrices }: Layout): Encoding => {
  if (rows === 1) return F32;
  return name.startsWith("model.layers.") ? matrices : Q8_0;
};

const describe = (tensor: StoredTensor, layout: Layout): GgufTensor => {
  const { name, rows, columns } = tensor;
  const [, layer, part = ""] = /^(?:model\.layers\.(\d+)\.)?(.+)\.weight$/.exec(name) ?? [];
  if (!GGUF_NAMES[part]) throw new Error(`it can't be converted: ${name} is not part of a Llama`);
  const { ggmlType, bytesPerWeight } = encodingOf(tensor, layout);
  return {
    name: `${layer ? `blk.${layer}.` : ""}${GGUF_NAMES[part]}.weight`,
    shape: rows === 1 ? [columns] : [rows, columns],
    type: ggmlType,
    bytes: rows * columns * bytesPerWeight,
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
async function* convertTensor(tensor: StoredTensor, layout: Layout): AsyncGenerator<Uint8Array> {
  const { name, rows, columns } = tensor;
  const { headSize } = layout;
  const rotated = /[qk]_proj/.test(name);
  for (let first = 0; first < rows; first += headSize) {
    const stored = await readRows(tensor, first, Math.min(headSize, rows - first));
    const weights = widenBfloat16(rotated ? interleaveHalves(stored, columns) : stored);
    yield encodingOf(tensor, layout).encode(weights);
  }
  yield paddingAfter(describe(tensor, layout).bytes);
}

/** Writes the model in a Transformers folder as a GGUF file, whole or not at all. */
export const convertToGguf = async (
  folder: string,
  target: string,
  signal: AbortSignal,
): Promise<void> => {
  const layout = await readLlamaMetadata(folder);
  const names = layout.isSharded ? await listShards(folder) : [WEIGHTS_FILE];
  const files: FileHandle[] = [];
  const partial = `${target}.${process.pid}.part`;
  async function* contents(): AsyncGenerator<Uint8Array> {
    const tensors = (await Promise.all(files.map(listTensors))).flat();
    yield ggufHeader(
      layout.metadata,
      tensors.map((tensor) => describe(tensor, layout)),
    );
    for (const tensor of tensors) yield* convertTensor(tensor, layout);
  }
  try {
    for (const name of names) files.push(await open(join(folder, name)));
    await pipeline(contents, createWriteStream(partial, { flush: true }), { signal });
    await rename(partial, target);
  } finally {
    await Promise.all([...files.map((file) => file.close()), rm(partial, { force: true })]);
  }
};
