export type { Entry, Listed } from "./entry";
export { entriesApart, type KitchenList, readEntries, readKitchenList, runOut } from "./read-list";
