import type { z } from "zod";
import { capitalised } from "../foods";

type Issue = z.core.$ZodIssue;

const LINES: Record<string, string> = { ingredients: "ingredient", tools: "tool", steps: "step" };

const FIELDS: Record<string, string> = {
  servings: "number of servings",
  quantity: "amount",
  quantityMax: "upper amount",
  seconds: "length in seconds",
  iconPng: "icon",
  testedCopy: "tested version",
  cookings: "list of cookings",
  revisions: "history",
  createdAt: "date of writing",
  updatedAt: "date of last change",
  testedAt: "date of testing",
  schemaVersion: "format version",
  ...Object.fromEntries(Object.keys(LINES).map((list) => [list, `list of ${list}`])),
};

const NAMES_ITSELF = /^[a-z]+$/;

const fieldName = (key: string): string =>
  FIELDS[key] ?? (NAMES_ITSELF.test(key) ? key : `“${key}”`);

/** ["steps", 2, "text"] is "the text of step 3". */
const placeOf = (path: PropertyKey[]): string =>
  path
    .flatMap((key, index) => {
      const next = path[index + 1];
      if (typeof key !== "string") return [];
      if (typeof next !== "number") return [`the ${fieldName(key)}`];
      return [`${LINES[key] ?? fieldName(key).replace(/^list of |s$/g, "")} ${next + 1}`];
    })
    .reverse()
    .join(" of ");

const figure = (limit: number | bigint): string => limit.toLocaleString("en");

const troubleOf = (issue: Issue): string => {
  if (issue.code === "too_big") {
    const most = figure(issue.maximum);
    if (issue.origin === "string") return `is longer than ${most} characters`;
    return issue.origin === "array" ? `is longer than ${most} lines` : `is over ${most}`;
  }
  if (issue.code === "too_small") {
    if (issue.origin === "string") return "is empty";
    return `must be ${issue.inclusive ? "at least" : "over"} ${figure(issue.minimum)}`;
  }
  if (issue.code !== "invalid_type") return "is not in a form that the app can read";
  if (issue.input === undefined) return "is missing";
  const kinds: Record<string, string> = {
    string: "text",
    number: "a number",
    int: "a whole number",
    boolean: "true or false",
    array: "a list",
  };
  return `must be ${kinds[issue.expected] ?? "a set of fields"}`;
};

/** Why a file fails its schema, in words for the cook who edited it. */
export const describeFault = ({ issues: [issue] }: z.ZodError): string => {
  if (!issue?.path.length) return "It is not a recipe";
  const place = placeOf(issue.path);
  return `${capitalised(place)} ${troubleOf(issue)}`;
};
