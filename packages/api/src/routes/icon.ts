import { drawIcon } from "@recipe-writer/core/icon";
import { iconRequestSchema } from "@recipe-writer/core/protocol";
import { renderAsync } from "@resvg/resvg-js";
import type { Handler } from "hono";
import { readBody } from "../http/input";
import type { Services } from "../services";

export const iconRoute =
  ({ callers, quotas }: Services): Handler =>
  async (c) => {
    const request = await readBody(c, iconRequestSchema);
    const use = await quotas.reserve(callers.identify(c), "icon");
    try {
      // Icons have no text, and reading the system's fonts costs far more than drawing one.
      const image = await renderAsync(drawIcon(request), { font: { loadSystemFonts: false } });
      const iconPng = image.asPng().toString("base64");
      await use.keep();
      return c.json({ iconPng });
    } catch (error) {
      await use.giveBack();
      throw error;
    }
  };
