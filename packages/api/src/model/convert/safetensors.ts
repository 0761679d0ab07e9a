import type { FileHandle } from "node:fs/promises";
import { z } from "zod";

export const WEIGHTS_FILE = "model.safetensors";

export type StoredTensor = { name: string; rows: number; columns: number; position: number };

const entrySchema = z.object({
  dtype: z.literal("BF16"),
  shape: z.union([z.tuple([z.int()]), z.tuple([z.int(), z.int()])]),
  data_offsets: z.tuple([z.int(), z.int()]),
});

const readExactly = async (file: FileHandle, position: number, length: number): Promise<Buffer> => {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(length), 0, length, position);
  if (bytesRead < length) throw new Error(`${WEIGHTS_FILE} is cut short`);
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
    return { name, rows, columns, position: 8 + indexBytes + data.data_offsets[0] };
  });
};

export const readRows = async (
  file: FileHandle,
  { position, columns }: StoredTensor,
  first: number,
  count: number,
): Promise<Uint16Array> => {
  const rowBytes = columns * Uint16Array.BYTES_PER_ELEMENT;
  const { buffer } = await readExactly(file, position + first * rowBytes, count * rowBytes);
  return new Uint16Array(buffer);
};
