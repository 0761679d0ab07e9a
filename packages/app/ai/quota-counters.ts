import {
  DAILY_LIMITS,
  dayKeySchema,
  idSchema,
  type Quota,
  type QuotaFeature,
  quotaSchema,
} from "@recipe-writer/core/schemas";
import { z } from "zod";

const cancelSchema = z.object({ id: idSchema, dayKey: dayKeySchema, wasCounted: z.boolean() });

export type Cancel = z.infer<typeof cancelSchema>;

export const quotaCountersSchema = z.object({
  quotas: z.array(quotaSchema),
  /** The write that was counted last, so that resuming it is free. */
  countedWriteId: idSchema.optional(),
  /** Cancelled writes that the backend has yet to hear of. */
  cancels: z.array(cancelSchema).optional(),
});

export type QuotaCounters = z.infer<typeof quotaCountersSchema>;

export const quotaOn = (counters: QuotaCounters, feature: QuotaFeature, dayKey: string): Quota => {
  const stored = counters.quotas.find((each) => each.feature === feature && each.dayKey === dayKey);
  return { feature, dayKey, usedToday: stored?.usedToday ?? 0, limit: DAILY_LIMITS[feature] };
};

export const isSpent = (quota: Quota): boolean => quota.usedToday >= quota.limit;

/** Adds uses, or with a negative number gives them back. Stays between none and the limit. */
export const addUses = (
  counters: QuotaCounters,
  feature: QuotaFeature,
  dayKey: string,
  uses: number,
): QuotaCounters => {
  const quota = quotaOn(counters, feature, dayKey);
  const usedToday = Math.min(quota.limit, Math.max(0, quota.usedToday + uses));
  const others = counters.quotas.filter((each) => each.feature !== feature);
  return { ...counters, quotas: [...others, { ...quota, usedToday }] };
};
