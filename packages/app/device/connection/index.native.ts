import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
  NetworkStateType,
} from "expo-network";
import { atom, createStore, useAtomValue } from "jotai";
import type { UseOnline } from "./contract";

const store = createStore();
const onlineAtom = atom(true);

// Not `isInternetReachable`: a backend on the home network needs no internet. Nor `isConnected`,
// which Android makes false on any kind of network that it has no name for.
const remember = ({ type }: NetworkState): void =>
  store.set(onlineAtom, type !== NetworkStateType.NONE);

// Watched from launch, so that a screen opened offline never paints as online first.
getNetworkStateAsync().then(remember, () => undefined);
addNetworkStateListener(remember);

export const useOnline = (() => useAtomValue(onlineAtom, { store })) satisfies UseOnline;
