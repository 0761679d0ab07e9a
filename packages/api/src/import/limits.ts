export const IMPORT_LIMITS = {
  addressChars: 4_000,
  redirects: 5,
  /** After decompression. The largest recipe pages are about 2 MB. */
  pageBytes: 8_000_000,
  /** The whole download, redirects included. The app waits 20 s. */
  downloadMs: 15_000,
  /** Real pages nest about 30 elements deep. */
  nesting: 256,
  /** Reading a real page takes about 50 ms. */
  readingMs: 3_000,
  perMinute: 20,
  atOnce: 16,
} as const;
