const BLOCK = 32;
const SMALLEST_NORMAL_HALF = 2 ** -14;
const HALF_SIGN = 0x8000;

/** One of llama.cpp's ways to store weights. */
export type Encoding = {
  ggmlType: number;
  bytesPerWeight: number;
  encode(weights: Float32Array): Uint8Array;
};

/** A bfloat16 is the upper half of a float32. */
export const widenBfloat16 = (halves: Uint16Array): Float32Array => {
  const bits = new Uint32Array(halves.length);
  for (let index = 0; index < halves.length; index++) bits[index] = (halves[index] ?? 0) << 16;
  return new Float32Array(bits.buffer);
};

/** The IEEE half-precision bits of a scale. */
const halfBits = (value: number): number => {
  const size = Math.abs(value);
  const exponent = Math.floor(Math.log2(Math.max(size, SMALLEST_NORMAL_HALF)));
  const bits = ((exponent + 14) << 10) + Math.round(size * 2 ** (10 - exponent));
  return value < 0 ? bits | HALF_SIGN : bits;
};

/** Fills a block's levels, and returns the scale that they share. */
type Pack = (weights: Float32Array, extreme: number, levels: Uint8Array) => number;

/** Every 32 weights are a half-precision scale, then `bits` for each. */
const inBlocks = (ggmlType: number, bits: number, pack: Pack): Encoding => {
  const blockBytes = 2 + (BLOCK * bits) / 8;
  const encode = (weights: Float32Array): Uint8Array => {
    const blocks = new Uint8Array((weights.length / BLOCK) * blockBytes);
    const scales = new DataView(blocks.buffer);
    for (let from = 0, to = 0; from < weights.length; from += BLOCK, to += blockBytes) {
      const block = weights.subarray(from, from + BLOCK);
      let extreme = 0;
      for (let at = 0; at < BLOCK; at++) {
        const weight = block[at] ?? 0;
        if (Math.abs(weight) > Math.abs(extreme)) extreme = weight;
      }
      if (extreme === 0) continue;
      const scale = pack(block, extreme, blocks.subarray(to + 2, to + blockBytes));
      scales.setUint16(to, halfBits(scale), true);
    }
    return blocks;
  };
  return { ggmlType, bytesPerWeight: blockBytes / BLOCK, encode };
};

export const F32: Encoding = {
  ggmlType: 0,
  bytesPerWeight: 4,
  encode: (weights) => new Uint8Array(weights.buffer),
};

/** A signed byte a weight, scaled so that the largest is 127. */
export const Q8_0 = inBlocks(8, 8, (weights, extreme, levels) => {
  const scale = Math.abs(extreme) / 127;
  for (let at = 0; at < BLOCK; at++) levels[at] = Math.floor((weights[at] ?? 0) / scale + 0.5);
  return scale;
});

/** Levels from -8 to 7, stored plus 8. A byte holds weights `n` and `n + 16`. */
export const Q4_0 = inBlocks(2, 4, (weights, extreme, levels) => {
  const scale = extreme / -8;
  const levelOf = (at: number): number =>
    Math.min(15, Math.floor((weights[at] ?? 0) / scale + 8.5));
  for (let at = 0; at < BLOCK / 2; at++) levels[at] = levelOf(at) | (levelOf(at + BLOCK / 2) << 4);
  return scale;
});
