import Constants from "expo-constants";
import { configuredAddress } from "./configured-address";
import type { BackendAddress } from "./contract";

/** A development build loads its code from the computer that also runs the backend. */
const besideMetro = (): string => {
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, "") ?? "localhost";
  return `http://${host}:${Constants.expoConfig?.extra?.backendPort}`;
};

export const backendAddress = (configuredAddress ?? besideMetro()) satisfies BackendAddress;
