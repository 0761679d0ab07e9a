export const IMPORT_LIMITS = {
  addressChars: 4_000,
  redirects: 5,
  /** After decompression. The largest recipe pages are about 2 MB. */
  pageBytes: 8_000_000,
  /** The whole download, redirects included. The app waits 20 s. */
  downloadMs: 15_000,
  /** Real pages nest about 30 elements deep. */
  nesting: 256,
  /** Elements, and lines of text. The largest recipe pages have under 10,000 of each. */
  parts: 100_000,
  /** Reading a real page takes about 50 ms. */
  readingMs: 3_000,
  threads: 2,
  perMinute: 20,
  atOnce: 16,
} as const;
