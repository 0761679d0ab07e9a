import { LIMITS } from "@recipe-writer/core/schemas";
import { z } from "zod";

/** Hosts that the internet cannot route to, as `URL` spells them. */
const OWN_NETWORK = [
  /^(?:[^.:]+|.+\.local)$/,
  /^(?:(?:10|127)\.\d+|192\.168|169\.254|172\.(?:1[6-9]|2\d|3[01]))\.\d+\.\d+$/,
  /^\[(?:::1\]|f[cd][\da-f]{2}:|fe[89ab][\da-f]:)/,
  // The shared range, which private networks such as Tailscale use.
  /^100\.(?:6[4-9]|[7-9]\d|1[01]\d|12[0-7])\.\d+\.\d+$/,
];

const textSchema = z.string().trim().max(LIMITS.nameChars, "That's too long");

const addressSchema = textSchema
  .pipe(z.url({ protocol: /^https?$/, error: "Enter an address such as https://example.com/v1" }))
  .transform((text) => new URL(text))
  .refine(
    ({ protocol, hostname }) =>
      protocol === "https:" || OWN_NETWORK.some((host) => host.test(hostname)),
    "Use https. Plain http is only for your own network, since others could read your key",
  )
  // The address is kept with the settings, which are not secret.
  .refine(
    ({ username, password, search }) => !username && !password && !search,
    "Leave passwords and anything after a ? out of the address",
  )
  .transform(({ origin, pathname }) => origin + pathname.replace(/(\/chat\/completions)?\/?$/, ""));

export const ownKeySchema = z.object({
  baseUrl: addressSchema,
  model: textSchema.min(1, "Name the model to write with"),
  /** Left empty, it stands for the key that is already saved. */
  key: textSchema
    .overwrite((text) => text.replace(/^Bearer\s+/i, ""))
    .regex(/^[!-~]*$/, "A key has no spaces or accents. Copy it again"),
});

export type OwnKeyEntry = z.infer<typeof ownKeySchema>;
