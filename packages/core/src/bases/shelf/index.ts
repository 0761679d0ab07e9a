import type { Base } from "../base";
import { BREADS } from "./breads";
import { CAKES } from "./cakes";
import { COLD } from "./cold";
import { EGGS } from "./eggs";
import { GRAINS } from "./grains";
import { OVEN } from "./oven";
import { PANS } from "./pans";
import { PASTA } from "./pasta";
import { POTS } from "./pots";
import { PUDDINGS } from "./puddings";
import { SOUPS } from "./soups";

export const BASES: readonly Base[] = [
  SOUPS,
  POTS,
  GRAINS,
  PASTA,
  PANS,
  EGGS,
  OVEN,
  COLD,
  BREADS,
  CAKES,
  PUDDINGS,
].flat();
