/** Calls back whenever another tab of the app stores a value. A phone has no other tabs. */
export type OnStoredElsewhere = (listener: () => void) => void;
