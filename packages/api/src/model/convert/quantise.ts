const BLOCK = 32;
/** A half-precision scale, then one signed byte a weight. */
const BLOCK_BYTES = 2 + BLOCK;
const SMALLEST_NORMAL_HALF = 2 ** -14;

export const q8Bytes = (weights: number): number => (weights / BLOCK) * BLOCK_BYTES;

/** A bfloat16 is the upper half of a float32. */
export const widenBfloat16 = (halves: Uint16Array): Float32Array => {
  const bits = new Uint32Array(halves.length);
  for (let index = 0; index < halves.length; index++) bits[index] = (halves[index] ?? 0) << 16;
  return new Float32Array(bits.buffer);
};

/** The IEEE half-precision bits of a scale, which is never negative. */
const halfBits = (value: number): number => {
  const exponent = Math.floor(Math.log2(Math.max(value, SMALLEST_NORMAL_HALF)));
  return ((exponent + 14) << 10) + Math.round(value * 2 ** (10 - exponent));
};

/** llama.cpp's Q8_0: every 32 weights share a scale, chosen so that the largest becomes 127. */
export const quantiseQ8 = (weights: Float32Array): Int8Array => {
  const blocks = new Int8Array(q8Bytes(weights.length));
  const scales = new DataView(blocks.buffer);
  for (let from = 0, to = 0; from < weights.length; from += BLOCK, to += BLOCK_BYTES) {
    let largest = 0;
    for (let index = 0; index < BLOCK; index++) {
      largest = Math.max(largest, Math.abs(weights[from + index] ?? 0));
    }
    scales.setUint16(to, halfBits(largest / 127), true);
    const factor = largest === 0 ? 0 : 127 / largest;
    for (let index = 0; index < BLOCK; index++) {
      blocks[to + 2 + index] = Math.floor((weights[from + index] ?? 0) * factor + 0.5);
    }
  }
  return blocks;
};
