import type { Incoming } from "./contract";

const CAPTION_LINES = 3;
const CAPTION_CHARS = 300;

/** A bracket that the link did not open belongs to the sentence around it. */
const trimLink = (link: string): string => {
  const stops = link.includes("(") ? ".,;:!?\"'”’>" : ".,;:!?\"'”’>)";
  let end = link.length;
  while (stops.includes(link.charAt(end - 1))) end--;
  return link.slice(0, end);
};

/** Apps send a page as a link with a short caption. A whole recipe that cites one is still text. */
export const readSharedText = (text: string): Incoming => {
  const link = /https?:\/\/\S+/i.exec(text)?.[0];
  if (!link) return { kind: "text", text };
  const caption = text.replace(link, "").trim();
  const isCaption =
    caption.length <= CAPTION_CHARS && caption.split(/\s*\n\s*/).length <= CAPTION_LINES;
  return isCaption ? { kind: "url", url: trimLink(link) } : { kind: "text", text };
};
