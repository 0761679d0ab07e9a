export type GgufValue =
  | { u32: number }
  | { f32: number }
  | { bool: boolean }
  | { text: string }
  | { texts: string[] }
  | { i32s: number[] };

export type GgufTensor = { name: string; shape: number[]; type: number; bytes: number };

const VERSION = 3;
const ALIGNMENT = 32;
const VALUE_TYPE = { u32: 4, i32: 5, f32: 6, bool: 7, text: 8, array: 9 } as const;

const u32 = (value: number): Buffer => Buffer.from(Uint32Array.of(value).buffer);
const u64 = (value: number): Buffer => Buffer.from(BigUint64Array.of(BigInt(value)).buffer);
const text = (value: string): Buffer =>
  Buffer.concat([u64(Buffer.byteLength(value)), Buffer.from(value)]);
const array = (type: number, items: Buffer[]): Buffer[] => [
  u32(VALUE_TYPE.array),
  u32(type),
  u64(items.length),
  Buffer.concat(items),
];

const encode = (value: GgufValue): Buffer[] => {
  if ("u32" in value) return [u32(VALUE_TYPE.u32), u32(value.u32)];
  if ("f32" in value) return [u32(VALUE_TYPE.f32), Buffer.from(Float32Array.of(value.f32).buffer)];
  if ("bool" in value) return [u32(VALUE_TYPE.bool), Buffer.of(Number(value.bool))];
  if ("text" in value) return [u32(VALUE_TYPE.text), text(value.text)];
  if ("texts" in value) return array(VALUE_TYPE.text, value.texts.map(text));
  return array(VALUE_TYPE.i32, value.i32s.map(u32));
};

/** The zeros that follow the header and each tensor. */
export const paddingAfter = (bytes: number): Buffer =>
  Buffer.alloc((ALIGNMENT - (bytes % ALIGNMENT)) % ALIGNMENT);

/** All of a GGUF file that comes before the tensors' data, which must follow in the same order. */
export const ggufHeader = (metadata: Record<string, GgufValue>, tensors: GgufTensor[]): Buffer => {
  const entries = Object.entries(metadata);
  const parts = [Buffer.from("GGUF"), u32(VERSION), u64(tensors.length), u64(entries.length)];
  for (const [key, value] of entries) parts.push(text(key), ...encode(value));
  let offset = 0;
  for (const { name, shape, type, bytes } of tensors) {
    parts.push(
      text(name),
      u32(shape.length),
      ...shape.toReversed().map(u64),
      u32(type),
      u64(offset),
    );
    offset += bytes + paddingAfter(bytes).length;
  }
  const header = Buffer.concat(parts);
  return Buffer.concat([header, paddingAfter(header.length)]);
};
