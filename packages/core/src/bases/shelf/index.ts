import type { Base } from "../base";
import { BISCUITS } from "./biscuits";
import { BREADS } from "./breads";
import { CAKES } from "./cakes";
import { COLD } from "./cold";
import { CURRIES } from "./curries";
import { DUMPLINGS } from "./dumplings";
import { EGGLESS } from "./eggless";
import { EGGS } from "./eggs";
import { FRIED } from "./fried";
import { GRAINS } from "./grains";
import { GRILLS } from "./grills";
import { MINCE } from "./mince";
import { OVEN } from "./oven";
import { PANS } from "./pans";
import { PASTA } from "./pasta";
import { PASTRIES } from "./pastries";
import { PIES } from "./pies";
import { POTS } from "./pots";
import { PUDDINGS } from "./puddings";
import { SALADS } from "./salads";
import { SANDWICHES } from "./sandwiches";
import { SAUCES } from "./sauces";
import { SOUPS } from "./soups";

export const BASES: readonly Base[] = [
  SOUPS,
  POTS,
  CURRIES,
  SAUCES,
  GRAINS,
  PASTA,
  PANS,
  FRIED,
  MINCE,
  SANDWICHES,
  EGGS,
  OVEN,
  PIES,
  COLD,
  BREADS,
  CAKES,
  BISCUITS,
  PUDDINGS,
  GRILLS,
  PASTRIES,
  DUMPLINGS,
  SALADS,
  EGGLESS,
].flat();
