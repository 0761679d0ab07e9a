import type { BackendAddress } from "./contract";

/** The backend serves the browser app, so it is where the page came from. */
export const backendAddress = (process.env.EXPO_PUBLIC_API_URL?.replace(/\/+$/, "") ||
  location.origin) satisfies BackendAddress;
