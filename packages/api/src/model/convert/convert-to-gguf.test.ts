import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readGgufFileInfo } from "node-llama-cpp";
import {
  HEAD_SIZE,
  tinyGraniteFiles,
  tinyLlamaFiles,
  WIDTH,
  weightAt,
  writeFolder,
} from "../testing/tiny-llama";
import { convertToGguf } from "./convert-to-gguf";
import { Q8_0 } from "./quantise";

let dir: string;
beforeEach(async () => {
  dir = await mkdtemp(join(tmpdir(), "convert-"));
});
afterEach(() => rm(dir, { recursive: true }));

const convert = async (files, signal = new AbortController().signal) => {
  await convertToGguf(
    await writeFolder(join(dir, "source"), files),
    join(dir, "tiny.gguf"),
    signal,
  );
  return join(dir, "tiny.gguf");
};

const halfToNumber = (bits) =>
  bits < 1024 ? bits * 2 ** -24 : (1 + (bits & 1023) / 1024) * 2 ** ((bits >> 10) - 15);
const weightOf = (blocks: Buffer, index: number) => {
  const start = Math.floor(index / 32) * 34;
  return halfToNumber(blocks.readUInt16LE(start)) * blocks.readInt8(start + 2 + (index % 32));
};

test.each([0, 0.002, 0.05, 1, 300])(
  "weights of about %f come back within a step of their scale",
  (size) => {
    const weights = Float32Array.from({ length: 64 }, (_, at) => weightAt(at) * size);
    const blocks = Buffer.from(Q8_0.encode(weights).buffer);
    for (const [at, weight] of weights.entries()) {
      expect(Math.abs(weightOf(blocks, at) - weight)).toBeLessThanOrEqual(size / 127);
    }
  },
);

test("llama.cpp's reader finds each tensor, with the rows of queries interleaved", async () => {
  const path = await convert(tinyLlamaFiles());
  const [{ metadata, tensorInfo }, bytes] = await Promise.all([
    readGgufFileInfo(path),
    readFile(path),
  ]);
  expect(metadata.llama).toMatchObject({ block_count: 1, embedding_length: WIDTH });
  expect(tensorInfo).toHaveLength(11);

  const dataOf = (name) =>
    bytes.subarray(Number(tensorInfo.find((tensor) => tensor.name === name).fileOffset));
  expect(dataOf("output_norm.weight").readFloatLE(4 * 5)).toBe(weightAt(5));
  for (const [row, rotatedFrom] of [
    [0, 0],
    [1, HEAD_SIZE / 2],
    [2, 1],
    [HEAD_SIZE + 1, HEAD_SIZE * 1.5],
  ]) {
    expect(weightOf(dataOf("blk.0.attn_v.weight"), row * WIDTH)).toBeCloseTo(
      weightAt(row * WIDTH),
      2,
    );
    expect(weightOf(dataOf("blk.0.attn_q.weight"), row * WIDTH)).toBeCloseTo(
      weightAt(rotatedFrom * WIDTH),
      2,
    );
  }
});

test("Granite's shards become one file, with its scales and its layers at 4 bits", async () => {
  const path = await convert(tinyGraniteFiles());
  const [{ metadata, tensorInfo }, bytes] = await Promise.all([
    readGgufFileInfo(path),
    readFile(path),
  ]);
  expect(metadata.granite).toMatchObject({ logit_scale: 8, embedding_scale: 12 });
  expect(tensorInfo).toHaveLength(11);
  const { fileOffset } = tensorInfo.find(({ name }) => name === "blk.0.attn_v.weight");
  const block = bytes.subarray(Number(fileOffset));
  const scale = halfToNumber(block.readUInt16LE(0) & 0x7fff) * (block[1] & 0x80 ? -1 : 1);
  for (let at = 0; at < 32; at++) {
    const level = (block[2 + (at % 16)] >> (at < 16 ? 0 : 4)) & 15;
    expect(Math.abs((level - 8) * scale - weightAt(at))).toBeLessThanOrEqual(Math.abs(scale));
  }
});

test("another architecture, a cut download and a shutdown each leave no file", async () => {
  const files = tinyLlamaFiles();
  await expect(convert(tinyLlamaFiles({ model_type: "gpt2" }))).rejects.toThrow(
    "model_type in config.json",
  );
  await expect(
    convert({ ...files, "model.safetensors": files["model.safetensors"].subarray(0, -9) }),
  ).rejects.toThrow("cut short");
  await expect(convert(files, AbortSignal.abort())).rejects.toThrow("aborted");
  expect(await readdir(dir)).toEqual(["source"]);
});
