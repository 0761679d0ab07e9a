import type { Alarms } from "./contract";

export declare const alarms: Alarms;
