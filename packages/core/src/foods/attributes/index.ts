// What a food contains, and its risk.
export {};
