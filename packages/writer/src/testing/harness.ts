import type { WriteEvent } from "@recipe-writer/core/protocol";
import { buildBody, sortText } from "@recipe-writer/core/sorting";

export const signal = new AbortController().signal;
export const newId = () => crypto.randomUUID();
export const bodyOf = (text: string) => buildBody(sortText(text), { title: "Supper" }, newId);

export const collect = async <Item>(items: AsyncIterable<Item>, into: Item[] = []) => {
  for await (const item of items) into.push(item);
  return into;
};

/** The text that a device holds after these events. */
export const textAfter = (events: WriteEvent[]) =>
  events.reduce((text, event) => {
    if (event.type === "line") return `${text}${event.text}\n`;
    return event.type === "replace" ? `${event.text}\n` : text;
  }, "");
