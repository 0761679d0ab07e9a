import type { OnStoredElsewhere } from "./contract";

export const onStoredElsewhere: OnStoredElsewhere = () => undefined;
