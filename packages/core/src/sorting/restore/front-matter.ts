import { capitalised } from "../../foods";
import { readHeading } from "../headings";
import type { Line } from "../line";
import { readLine } from "../read-line";

const FIELD = /^([\w -]{1,30}?) ?[:=](?: (.*))?$/;
const MOST_LINES = 700;

const LABELS: [RegExp, string][] = [
  [/^(?:title|name|recipe)$/, "Title"],
  [/^(?:description|summary|intro|notes?)$/, "Summary"],
  [/^(?:servings?|serves|yields?|portions|makes|size)$/, "Serves"],
  [/^(?:source|url|link|source url|author)$/, "Source"],
];

const unquoted = (value: string): string => value.replace(/^(["'])(.*)\1$/, "$2");

/** The field as the sorter knows it. Undefined for one that is only for filing, such as tags. */
const labelFor = (field: string): string | undefined => {
  const key = field.replace(/(?<=\p{Ll})(?=\p{Lu})|[_-]/gu, " ").toLowerCase();
  const label = LABELS.find(([pattern]) => pattern.test(key))?.[1];
  if (label || readHeading(key)) return label ?? key;
  return /\btime$|^(?:prep|cook)$/.test(key) ? capitalised(key) : undefined;
};

/** The block between two rules at the top of a Markdown file: `title: "Leek soup"`. */
export const readFrontMatter = (lines: Line[]): Line[] => {
  if (!lines[0]?.isRule || !FIELD.test(lines[1]?.text ?? "")) return lines;
  const end = lines.slice(0, MOST_LINES).findIndex((line, at) => at > 0 && line.isRule);
  if (end < 0) return lines;

  let label: string | undefined;
  const fields = lines.slice(1, end).flatMap((line): Line[] => {
    const [, key, value = ""] = (!line.marker && line.indent === 0 && FIELD.exec(line.text)) || [];
    if (key) label = labelFor(key);
    if (!label) return [];
    const isList = readHeading(label) !== undefined;
    const text = key ? unquoted(value.replace(/^[|>]-?$/, "")) : unquoted(line.text);
    if (!isList) return text ? [readLine(`${label}: ${text}`, line)] : [];
    return [readLine(key ? `${label}: ${text.replace(/[[\]"]/g, "")}` : `- ${text}`, line)];
  });
  // Lists go last, so that the title is read wherever it stood.
  const firstList = fields.findIndex(({ text }) => readHeading(text));
  const isLate = (line: Line, at: number): boolean =>
    firstList >= 0 && at > firstList && /^(?:Title|Summary):/.test(line.text);
  return [
    ...fields.filter(isLate),
    ...fields.filter((line, at) => !isLate(line, at)),
    ...lines.slice(end + 1),
  ];
};
