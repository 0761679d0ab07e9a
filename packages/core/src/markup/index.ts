export { type MarkedLine, readMarks } from "./marks";
export { LINE_BREAK, tidySpacing } from "./spacing";
export { type Column, findTable, splitCells, type Table } from "./table";
