import { getConnInfo } from "@hono/node-server/conninfo";
import { Failure, HEADERS } from "@recipe-writer/core/protocol";
import { DAY_MS, dayKeyAt } from "@recipe-writer/core/quota";
import { dayKeySchema } from "@recipe-writer/core/schemas";
import type { Context } from "hono";
import ipaddr from "ipaddr.js";
import { z } from "zod";
import type { Caller } from "../quota/quotas";
import { readHeader, tokenSchema } from "./input";

export type Callers = {
  addressOf(c: Context): string;
  idOf(c: Context): string;
  identify(c: Context): Caller;
};

const utcOffsetSchema = z.coerce.number().int().min(-720).max(840);

/** How far a device's clock may be out, and still have its own word on when midnight is. */
const CLOCK_SKEW_MS = 10 * 60_000;

/** The claimed date if it is that date at the offset. Otherwise each claim would be a new day. */
const countedDay = (claimed: string, now: Date, utcOffset: number): string => {
  const dayAfter = (ms: number): string => dayKeyAt(new Date(now.getTime() + ms), utcOffset);
  return [-CLOCK_SKEW_MS, CLOCK_SKEW_MS].map(dayAfter).includes(claimed) ? claimed : dayAfter(0);
};

/** One IPv6 subscriber holds a whole /64, so it counts as one address. */
const networkOf = (address: string): string => {
  const parsed = ipaddr.process(address);
  return parsed instanceof ipaddr.IPv6
    ? parsed.toNormalizedString().split(":", 4).join(":")
    : parsed.toString();
};

export const createCallers = (trustProxy: boolean, now: () => Date): Callers => {
  const addressOf = (c: Context): string => {
    // Only the last entry is the proxy's own word: the caller may have sent the others.
    const forwarded = trustProxy ? c.req.header("X-Forwarded-For")?.split(",").at(-1) : undefined;
    const address = [forwarded?.trim(), getConnInfo(c).remote.address].find(
      (text) => text && ipaddr.isValid(text),
    );
    return address ? networkOf(address) : "unknown";
  };

  const idOf = (c: Context): string => {
    const installId = readHeader(c, HEADERS.installId, tokenSchema);
    return installId ? `install:${installId}` : `address:${addressOf(c)}`;
  };

  const identify = (c: Context): Caller => {
    const today = dayKeyAt(now(), 0);
    const caller = { id: idOf(c), address: addressOf(c), dayKey: today, utcOffset: 0 };
    if (!c.req.header(HEADERS.installId)) return caller;

    const utcOffset = readHeader(c, HEADERS.utcOffset, utcOffsetSchema) ?? 0;
    const dayKey = readHeader(c, HEADERS.dayKey, dayKeySchema) ?? dayKeyAt(now(), utcOffset);
    if (Math.abs(Date.parse(dayKey) - Date.parse(today)) > DAY_MS) {
      throw new Failure("bad_request", {
        message: `This device says it is ${dayKey}, and the recipe server says ${today}. Check the date`,
      });
    }
    return { ...caller, dayKey: countedDay(dayKey, now(), utcOffset), utcOffset };
  };

  return { addressOf, idOf, identify };
};
