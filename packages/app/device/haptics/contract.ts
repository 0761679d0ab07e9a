export type Haptics = {
  tick(): void;
  success(): void;
};
