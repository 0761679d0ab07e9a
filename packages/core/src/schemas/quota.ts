import { z } from "zod";

export const quotaFeatureSchema = z.enum(["suggest", "write", "change", "icon"]);
export type QuotaFeature = z.infer<typeof quotaFeatureSchema>;

export const DAILY_LIMITS: Record<QuotaFeature, number> = {
  suggest: 20,
  write: 10,
  change: 20,
  icon: 10,
};

export const dayKeySchema = z.iso.date();

export const quotaSchema = z.object({
  feature: quotaFeatureSchema,
  usedToday: z.int().nonnegative(),
  limit: z.int().positive(),
  dayKey: dayKeySchema,
});

export type Quota = z.infer<typeof quotaSchema>;
