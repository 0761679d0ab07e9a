import { Redis } from "ioredis";
import type { Log } from "../log";
import { COUNTER_LIFE_MS, type Counters } from "./counters";

const TAKE = `
  if redis.call("SCARD", KEYS[1]) >= tonumber(ARGV[2]) then return 0 end
  redis.call("SADD", KEYS[1], ARGV[1])
  redis.call("PEXPIRE", KEYS[1], ARGV[3])
  return 1`;

/** Counters that several backends share. While Redis is away, calls fail at once. */
export const openRedisCounters = async (url: string, log: Log): Promise<Counters> => {
  const redis = new Redis(url, {
    keyPrefix: "recipe-writer:",
    lazyConnect: true,
    enableOfflineQueue: false,
    commandTimeout: 2_000,
  });
  let reported = false;
  redis.on("ready", () => {
    reported = false;
    log("Connected to Redis");
  });
  redis.on("error", () => {
    if (!reported) log("Can't reach Redis, and will keep trying. Check REDIS_URL");
    reported = true;
  });
  // The listener above reports a first failure, and the client retries by itself.
  await redis.connect().catch(() => {});

  return {
    take: async (counter, id, limit) =>
      (await redis.eval(TAKE, 1, counter, id, limit, COUNTER_LIFE_MS)) === 1,
    release: async (counter, id) => {
      await redis.srem(counter, id);
    },
    sweep: async () => {},
    isReachable: () => redis.status === "ready",
    close: () => redis.disconnect(),
  };
};
