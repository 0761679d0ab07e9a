export { openModel } from "./open-model";
export type { ModelSource } from "./source";
