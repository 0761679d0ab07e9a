export const wordSet = (words: string): Set<string> => new Set(words.trim().split(/\s+/));
