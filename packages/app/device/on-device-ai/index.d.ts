import type { OnDeviceAi } from "./contract";

export declare const onDeviceAi: OnDeviceAi;
