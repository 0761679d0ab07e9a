import { configuredAddress } from "./configured-address";
import type { BackendAddress } from "./contract";

/** The backend serves the browser app, so it is where the page came from. */
export const backendAddress = (configuredAddress ?? location.origin) satisfies BackendAddress;
