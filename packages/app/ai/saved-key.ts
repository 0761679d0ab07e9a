import { atom } from "jotai";
import { unwrap } from "jotai/utils";
import { settingsAtom } from "../atoms/settings";
import { secrets } from "../device/secrets";

const keyRefAtom = atom((get) => get(settingsAtom).ownKeyRef);

/**
 * Undefined until secure storage has answered. Settings can name a key that is gone: a browser
 * forgets it, and backups leave it out.
 */
export const hasSavedKeyAtom = unwrap(
  atom(async (get) => {
    const keyRef = get(keyRefAtom);
    return keyRef !== "" && Boolean(await secrets.get(keyRef).catch(() => undefined));
  }),
);
