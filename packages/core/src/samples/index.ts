export { SAMPLES } from "./texts";
