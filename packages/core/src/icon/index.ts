export { drawIcon } from "./draw-icon";
export { garnishesOf } from "./garnishes";
