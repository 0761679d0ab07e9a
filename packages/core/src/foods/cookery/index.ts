// What a food needs in cooking, and what dishes are made of.
export {};
