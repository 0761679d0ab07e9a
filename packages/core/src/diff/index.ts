export * from "./diff-bodies";
