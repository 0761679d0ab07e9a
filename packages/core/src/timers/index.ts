export { formatCountdown } from "./countdown";
export { findTimers } from "./find-timers";
