/** Toasts float above a screen's footer, so that they never cover its main action. */
export const FOOTER_CLEARANCE = 88;
