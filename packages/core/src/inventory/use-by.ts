const DAY_MS = 86_400_000;
const SAYS_WHEN = /\b(?:use[ -]by|use before|best before|bb|exp(?:ires|iry)?|until)\b/i;
const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const WEEKDAYS = "sun mon tue wed thu fri sat".split(" ");
const MONTH = new RegExp(`\\b(${MONTHS.join("|")})`, "i");
const WEEKDAY = new RegExp(`\\b(${WEEKDAYS.join("|")})`, "i");

const fullYear = (year: number): number => (year < 100 ? 2000 + year : year);

/** The ends of the days that the figures could mean: "3/2" is either of two, in one of three years. */
const readings = (text: string, written: Date): number[] => {
  const [first, second, third] = (text.match(/\d+/g) ?? []).map(Number);
  const endsOf = (month: number, day: number, year?: number): number[] =>
    month < 1 || month > 12 || day < 1 || day > 31
      ? []
      : (year ? [fullYear(year)] : [-1, 0, 1].map((step) => written.getFullYear() + step)).map(
          (candidate) => new Date(candidate, month - 1, day + 1).getTime(),
        );
  const month = MONTHS.indexOf(MONTH.exec(text)?.[1]?.toLowerCase() ?? "") + 1;
  if (month > 0)
    return first && first <= 31 ? endsOf(month, first, second) : endsOf(month, 28, first);
  if (first && second) {
    if (first > 31) return endsOf(second, third ?? 28, first);
    if (second > 31) return endsOf(first, 28, second);
    return [...endsOf(second, first, third), ...endsOf(first, second, third)];
  }
  const weekday = WEEKDAYS.indexOf(WEEKDAY.exec(text)?.[1]?.toLowerCase() ?? "");
  const ahead =
    weekday >= 0
      ? (weekday - written.getDay() + 7) % 7
      : ["today", "tomorrow"].findIndex((word) => text.includes(word));
  return ahead < 0 ? [] : [new Date(written).setHours(24, 0, 0, 0) + ahead * DAY_MS];
};

/** When a remark such as "use by 9 Feb" runs out. Of its readings, the nearest to its writing. */
export const timeOfUseBy = (remark: string, writtenAt: string): number | undefined => {
  const said = SAYS_WHEN.exec(remark);
  if (!said) return undefined;
  const written = new Date(writtenAt);
  const distance = (time: number): number => Math.abs(time - written.getTime());
  return readings(remark.slice(said.index + said[0].length).toLowerCase(), written).sort(
    (a, b) => distance(a) - distance(b),
  )[0];
};

export const saysUseBy = (remark: string): boolean => SAYS_WHEN.test(remark);
