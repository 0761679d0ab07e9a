import type { UseOnline } from "./contract";

export declare const useOnline: UseOnline;
