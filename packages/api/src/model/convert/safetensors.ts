import { type FileHandle, readFile } from "node:fs/promises";
import { join } from "node:path";
import { z } from "zod";

export const WEIGHTS_FILE = "model.safetensors";
export const SHARD_INDEX = `${WEIGHTS_FILE}.index.json`;

const shardIndexSchema = z.object({
  weight_map: z.record(z.string(), z.string().regex(/^[\w-]+\.safetensors$/)),
});

/** The files that a large model's weights are spread over. */
export const listShards = async (folder: string): Promise<string[]> => {
  const index = JSON.parse(await readFile(join(folder, SHARD_INDEX), "utf8"));
  return [...new Set(Object.values(shardIndexSchema.parse(index).weight_map))];
};

export type StoredTensor = {
  file: FileHandle;
  name: string;
  rows: number;
  columns: number;
  position: number;
};

const entrySchema = z.object({
  dtype: z.literal("BF16"),
  shape: z.union([z.tuple([z.int()]), z.tuple([z.int(), z.int()])]),
  data_offsets: z.tuple([z.int(), z.int()]),
});

const readExactly = async (file: FileHandle, position: number, length: number): Promise<Buffer> => {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
  if (bytesRead < length) throw new Error("its weights are cut short");
  return buffer;
};

/** The file opens with the length of a JSON index, and then the index. A vector is one row. */
export const listTensors = async (file: FileHandle): Promise<StoredTensor[]> => {
  const indexBytes = Number((await readExactly(file, 0, 8)).readBigUInt64LE());
  const { __metadata__, ...entries } = JSON.parse(String(await readExactly(file, 8, indexBytes)));
  return Object.entries(entries).map(([name, entry]) => {
    const { data } = entrySchema.safeParse(entry);
    if (!data) throw new Error(`it can't be converted: ${name} is not a bfloat16 matrix`);
    const [rows, columns] = data.shape.length === 1 ? [1, ...data.shape] : data.shape;
    return { file, name, rows, columns, position: 8 + indexBytes + data.data_offsets[0] };
  });
};

export const readRows = async (
  { file, position, columns }: StoredTensor,
  first: number,
  count: number,
): Promise<Uint16Array> => {
  const rowBytes = columns * Uint16Array.BYTES_PER_ELEMENT;
  const { buffer } = await readExactly(file, position + first * rowBytes, count * rowBytes);
  return new Uint16Array(buffer);
};
