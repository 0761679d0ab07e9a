// What goes with what.
export {};
