import type { BackendAddress } from "./contract";

export declare const backendAddress: BackendAddress;
