import { z } from "zod";
import { idSchema, momentSchema } from "./fields";

export const runningTimerSchema = z.object({
  id: idSchema,
  recipeId: idSchema,
  stepId: idSchema,
  endsAt: momentSchema,
  notificationId: z.string(),
});

export type RunningTimer = z.infer<typeof runningTimerSchema>;
