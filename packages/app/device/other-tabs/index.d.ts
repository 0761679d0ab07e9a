import type { OnStoredElsewhere } from "./contract";

export declare const onStoredElsewhere: OnStoredElsewhere;
