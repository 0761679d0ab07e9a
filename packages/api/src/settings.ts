import { z } from "zod";
import type { Log } from "./log";

export type ServerSettings = {
  dataDir: string;
  /** 0 takes any free port. */
  port?: number;
  host?: string;
  modelName?: string;
  modelUrl?: string;
  modelKey?: string;
  /** How many calls the model is given at once, in place of what suits it by default. */
  modelConcurrency?: number;
  redisUrl?: string;
  /** Names by which the backend is reached, besides localhost and bare addresses. */
  allowedHosts?: string[];
  /** Take the caller's address from the last entry of X-Forwarded-For. */
  trustProxy?: boolean;
  /** One address may use this many cooks' daily limits. */
  cooksPerAddress?: number;
  /** The exported browser app. Without it, only the API is served. */
  webDir?: string;
  now?: () => Date;
  log?: Log;
};

const DEFAULTS = {
  port: 8787,
  host: "127.0.0.1",
  allowedHosts: [] as string[],
  trustProxy: false,
  cooksPerAddress: 100,
  now: (): Date => new Date(),
  log: (): void => {},
} satisfies Partial<ServerSettings>;

export type FullSettings = ServerSettings & Required<Pick<ServerSettings, keyof typeof DEFAULTS>>;

export const withDefaults = (settings: ServerSettings): FullSettings => {
  const given = Object.entries(settings).filter(([, value]) => value !== undefined);
  return { ...DEFAULTS, ...(Object.fromEntries(given) as ServerSettings) };
};

const wholeNumber = (min: number, max: number): z.ZodType<number> => {
  const message = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
};

const environmentSchema = z.object({
  PORT: wholeNumber(0, 65_535).optional(),
  HOST: z.string().optional(),
  DATA_DIR: z.string().default(".data"),
  MODEL_NAME: z.string().optional(),
  MODEL_URL: z
    .url({ protocol: /^https?$/, error: "must look like http://127.0.0.1:8080/v1" })
    .optional(),
  MODEL_KEY: z.string().optional(),
  MODEL_CONCURRENCY: wholeNumber(1, 10_000).optional(),
  REDIS_URL: z
    .url({ protocol: /^rediss?$/, error: "must look like redis://127.0.0.1:6379" })
    .optional(),
  ALLOWED_HOSTS: z
    .string()
    .transform((list): string[] => list.toLowerCase().match(/[^\s,]+/g) ?? [])
    .pipe(z.array(z.hostname("must be host names, with no scheme or port")))
    .optional(),
  TRUST_PROXY: z.stringbool("must be true or false").optional(),
  COOKS_PER_ADDRESS: wholeNumber(1, 1_000_000).optional(),
});

/** Reads the settings from environment variables, where a blank one counts as unset. */
export const readSettings = (environment: NodeJS.ProcessEnv): ServerSettings => {
  const entries = Object.entries(environment).map(([name, text]) => [
    name,
    text?.trim() || undefined,
  ]);
  const { data, error } = environmentSchema.safeParse(Object.fromEntries(entries));
  if (error) {
    const faults = error.issues.map(({ path, message }) => `${String(path[0])} ${message}.`);
    throw new Error([...new Set(faults)].join(" "));
  }
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: data.DATA_DIR,
    modelName: data.MODEL_NAME,
    modelUrl: data.MODEL_URL,
    modelKey: data.MODEL_KEY,
    modelConcurrency: data.MODEL_CONCURRENCY,
    redisUrl: data.REDIS_URL,
    allowedHosts: data.ALLOWED_HOSTS,
    trustProxy: data.TRUST_PROXY,
    cooksPerAddress: data.COOKS_PER_ADDRESS,
  };
};
