import { z } from "zod";
import { LIMITS } from "./limits";

type Maybe<T extends z.ZodType> = z.ZodOptional<
  z.ZodPipe<z.ZodNullable<T>, z.ZodTransform<NonNullable<z.output<T>> | undefined>>
>;

/** An optional field. Other programs write `null` for these, which reads as absent. */
export const maybe = <T extends z.ZodType>(schema: T): Maybe<T> =>
  schema
    .nullable()
    .transform((value) => value ?? undefined)
    .optional();

export const idSchema = z.guid();
export const momentSchema = z.iso.datetime({ offset: true });
export const servingsSchema = z.int().min(LIMITS.minServings).max(LIMITS.maxServings);
export const nameSchema = z.string().trim().min(1).max(LIMITS.nameChars);
export const quantitySchema = z.number().nonnegative();

/** Core does no I/O, so whoever needs new ids passes in their source. */
export type NewId = () => string;
