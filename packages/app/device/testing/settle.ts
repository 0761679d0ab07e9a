/** Lets the native stand-ins, and whatever waits on them, run until nothing is left to do. */
export const settle = async () => {
  for (let turn = 0; turn < 10; turn++) await new Promise((resolve) => setImmediate(resolve));
};
