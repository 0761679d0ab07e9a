export { openModel } from "./open-model";
export type { ModelSettings, ModelSource, ModelStatus } from "./source";
