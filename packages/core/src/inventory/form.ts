export { isCutUnit } from "../foods";
