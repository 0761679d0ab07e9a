import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from "expo-network";
import { atom, createStore, useAtomValue } from "jotai";
import type { UseOnline } from "./contract";

const store = createStore();
const onlineAtom = atom(true);

// Not `isInternetReachable`: a backend on the home network needs no internet.
const remember = ({ isConnected }: NetworkState): void =>
  store.set(onlineAtom, isConnected !== false);

// Watched from launch, so that a screen opened offline never paints as online first.
getNetworkStateAsync().then(remember, () => undefined);
addNetworkStateListener(remember);

export const useOnline = (() => useAtomValue(onlineAtom, { store })) satisfies UseOnline;
