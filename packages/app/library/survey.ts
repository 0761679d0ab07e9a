import type { Cache } from "../device/cache/contract";
import type { RecipeFolders } from "../device/recipe-folder/contract";
import { type Catalog, contentsOf } from "./catalog";
import { CloudUnavailable } from "./errors";
import { createFileIndex, type FileIndex, mayBeReadLater, type Place } from "./file-index";

export type LibraryState = Omit<Catalog, "filesById"> & {
  /** Until the first scan ends, the recipes are the index's guess. */
  scanned: boolean;
  unreachable: Place[];
};

/** What the folders hold, kept up to date by scanning them. */
export type Survey = {
  index: FileIndex;
  /** Settles once the index holds what its cache did. */
  restored: Promise<void>;
  state(): LibraryState;
  subscribe(listener: () => void): () => void;
  /** Scans take turns. */
  rescan(withCloud?: boolean): Promise<void>;
  /** Quick while the recipes are in the cloud drive, since few then lie on the device. */
  rescanDevice(): Promise<void>;
  scannedOnce(): Promise<void>;
};

export const createSurvey = (
  folders: RecipeFolders,
  cache: Cache,
  usesCloud: () => boolean,
): Survey => {
  const listeners = new Set<() => void>();
  let scan = { scanned: false, unreachable: [] as Place[] };
  let current: LibraryState | undefined;

  const announce = (): void => {
    current = undefined;
    for (const listener of listeners) listener();
  };
  const index = createFileIndex(cache, announce);
  const restored = index.restore();

  const scanPlaces = async (withCloud: boolean): Promise<void> => {
    const unreachable: Place[] = [];
    await index.scan("device", folders.device).catch(() => unreachable.push("device"));
    try {
      const cloud = withCloud ? await folders.openCloud() : undefined;
      if (withCloud && !cloud) throw new CloudUnavailable();
      await index.scan("cloud", cloud);
      // Files that fail because the drive went midway are not at fault.
      if (cloud && index.files().some(mayBeReadLater)) await cloud.list();
    } catch {
      unreachable.push("cloud");
      await index.scan("cloud", undefined);
    }
    scan = { scanned: true, unreachable };
    announce();
  };

  let scanning = restored;
  let firstScan: Promise<void> | undefined;
  const rescan = (withCloud = usesCloud()): Promise<void> => {
    scanning = scanning.then(() => scanPlaces(withCloud));
    firstScan ??= scanning;
    return scanning;
  };

  return {
    index,
    restored,
    state: () => {
      current ??= { ...contentsOf(index.files()), ...scan };
      return current;
    },
    subscribe: (listener) => {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    rescan,
    scannedOnce: () => firstScan ?? rescan(),
    rescanDevice: () => index.scan("device", folders.device).catch(() => undefined),
  };
};
