import { decodeBuffer } from "encoding-sniffer";
import type { Page } from "./download";
import { IMPORT_LIMITS } from "./limits";
import { pageToText } from "./page-to-text";
import { withinTime } from "./time-limit";

/** A reading thread's one task. Undefined if the page has no recipe, or is past a limit. */
export default ({ url, bytes, charset }: Page): string | undefined => {
  try {
    const html = decodeBuffer(Buffer.from(bytes), {
      transportLayerEncodingLabel: charset,
      // A browser that meets a late declaration starts the page again.
      maxBytes: bytes.length,
      defaultEncoding: "utf-8",
    });
    return withinTime(IMPORT_LIMITS.readingMs, () => pageToText(html, url));
  } catch {
    return undefined;
  }
};
