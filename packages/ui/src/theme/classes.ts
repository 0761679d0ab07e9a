import { type ClassValue, clsx } from "clsx";
import { twMerge } from "tailwind-merge";

/** Joins class names; where two set the same thing, the later wins. */
export const classes = (...values: ClassValue[]): string => twMerge(clsx(values));
