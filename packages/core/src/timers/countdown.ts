const twoDigits = (value: number): string => String(value).padStart(2, "0");

/** "10:00", or "1:05:00" from an hour up. It rounds up, so 0:00 shows only once time is up. */
export const formatCountdown = (seconds: number): string => {
  const left = Math.max(0, Math.ceil(seconds));
  const hours = Math.floor(left / 3600);
  const minutes = Math.floor(left / 60) % 60;
  return `${hours ? `${hours}:${twoDigits(minutes)}` : minutes}:${twoDigits(left % 60)}`;
};
