import type { ReactElement } from "react";
import { Modal } from "react-native";
import type { LayerProps } from "./layer";

// The library's own input throws on blur in a browser, which needs no help with the keyboard.
export { TextInput as SheetInput } from "react-native";

/** Modal keeps the focus inside, and lets Escape dismiss it. */
export const Layer = ({ label, onDismiss, children }: LayerProps): ReactElement => (
  <Modal transparent aria-label={label} onRequestClose={onDismiss}>
    {children}
  </Modal>
);
