export { formatRoughTime } from "./format";
export { totalMinutes } from "./total-minutes";
