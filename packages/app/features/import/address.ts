import { z } from "zod";

const ADDRESS_HINT = "Enter a web address, such as example.com/soup";

/** An address as people type or paste it: with words around it, or with no "https://". */
export const addressSchema = z
  .string()
  .trim()
  .transform((text) => /https?:\/\/\S+/i.exec(text)?.[0] ?? `https://${text}`)
  .pipe(z.url({ protocol: /^https?$/, hostname: /\./, error: ADDRESS_HINT }));
