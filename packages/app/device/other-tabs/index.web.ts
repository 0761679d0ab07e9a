import type { OnStoredElsewhere } from "./contract";

export const onStoredElsewhere: OnStoredElsewhere = (listener) =>
  window.addEventListener("storage", listener);
