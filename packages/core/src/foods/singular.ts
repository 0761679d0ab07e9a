export { singular } from "./language/inflect";
