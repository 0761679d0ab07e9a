import { atom, type SetStateAction, type WritableAtom } from "jotai";
import { atomWithLazy } from "jotai/utils";
import { createMMKV } from "react-native-mmkv";
import { z } from "zod";
import { onStoredElsewhere } from "../device/other-tabs";
import { appStore } from "./store";

const storage = createMMKV({ id: "recipe-writer" });

const unreadableKeys = new Set<string>();
let unreadableListener: ((key: string) => void) | undefined;

/** Reports each stored value that had to be set aside, also those met before the call. */
export const onUnreadableValue = (listener: (key: string) => void): (() => void) => {
  unreadableListener = listener;
  unreadableKeys.forEach(listener);
  return () => {
    unreadableListener = undefined;
  };
};

const setAside = (key: string, text: string): void => {
  storage.set(`${key}.unreadable.${Date.now()}`, text);
  storage.remove(key);
  unreadableKeys.add(key);
  // This can happen during a render, which must not update another component.
  setTimeout(() => unreadableListener?.(key));
};

type Loaded<Value> = { text?: string; value: Value };

type StoredAtomOptions<Value> = {
  /** Also names the value to the cook, should it be unreadable. */
  key: string;
  version: number;
  schema: z.ZodType<Value>;
  initial: Value;
};

/** An atom kept in MMKV as `{ version, value }`. A write shows only once stored, or throws. */
export const storedAtom = <Value>({
  key,
  version,
  schema,
  initial,
}: StoredAtomOptions<Value>): WritableAtom<Value, [SetStateAction<Value>], void> => {
  const envelope = z.object({ version: z.literal(version), value: schema });

  const load = (): Loaded<Value> => {
    const text = storage.getString(key);
    if (text === undefined) return { value: initial };
    try {
      return { text, value: envelope.parse(JSON.parse(text)).value };
    } catch {
      setAside(key, text);
      return { value: initial };
    }
  };

  const loaded = atomWithLazy(load);
  const latest = (known: Loaded<Value>): Loaded<Value> =>
    storage.getString(key) === known.text ? known : load();
  onStoredElsewhere(() => appStore.set(loaded, latest));

  return atom(
    (get) => get(loaded).value,
    (get, set, update) => {
      // Word of another tab's write may still be on its way.
      const current = latest(get(loaded));
      const value = update instanceof Function ? update(current.value) : update;
      const text = JSON.stringify({ version, value });
      try {
        storage.set(key, text);
      } catch (cause) {
        throw new Error("Couldn't save. Free some space on this device and try again.", { cause });
      }
      set(loaded, { text, value });
    },
  );
};
