export { Fragment as ScreenLayer } from "react";

export const screenPresentation = "card";
