const HOUR = 60;
const DAY = 24 * HOUR;

/** An estimate in words, rounded so that it does not pass for a measurement: "About 1 h 20 min". */
export const formatRoughTime = (minutes: number): string => {
  if (minutes >= 2 * DAY) return `About ${Math.round(minutes / DAY)} days`;
  const step = minutes < 2 * HOUR ? 5 : minutes < 6 * HOUR ? 15 : HOUR;
  const rounded = Math.max(step, Math.round(minutes / step) * step);
  const [hours, rest] = [Math.floor(rounded / HOUR), rounded % HOUR];
  return ["About", hours && `${hours} h`, rest && `${rest} min`].filter(Boolean).join(" ");
};
