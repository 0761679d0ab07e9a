import type { RecipeFolders } from "./contract";

export declare const recipeFolders: RecipeFolders;
