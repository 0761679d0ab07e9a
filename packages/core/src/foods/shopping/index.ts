// How a food is bought, weighed and kept.
export {};
