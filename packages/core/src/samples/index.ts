export { sampleBody } from "./sample-body";
export { SAMPLES } from "./texts";
