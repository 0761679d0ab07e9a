export { scaleBody } from "./scale-body";
export { applyRewording, otherServingsOf, stepsToReword, withWrittenSteps } from "./steps";
