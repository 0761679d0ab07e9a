import { randomUUID } from "node:crypto";
import { existsSync, mkdirSync, mkdtempSync } from "node:fs";
import { readdir, readFile, rename, rm, stat, utimes, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { isRecipeFileName } from "@recipe-writer/core/files";
import { buildBody, sortText } from "@recipe-writer/core/sorting";
import pLimit from "p-limit";
import { decodeFile } from "../../device/recipe-folder/decode-file";
import { createLibrary } from "../create-library";

export const soup = (title = "Leek soup") =>
  buildBody(
    sortText(
      "Serves 2\nIngredients:\n2 leeks\n500 ml stock\nSteps:\nSimmer the leeks in the stock for 20 minutes.",
    ),
    { title },
    randomUUID,
  );

// Each write gets a second of its own, as a person's would, however fast a test runs.
let clock = 1_700_000_000;

/**
 * One device's library over real folders. `before` runs ahead of every file operation, and may throw.
 * Give a second device the first one's `path("cloud")`.
 */
export const createDisk = (sharedCloud?: string) => {
  const root = mkdtempSync(join(tmpdir(), "recipe-library-"));
  const cached = new Map<string, string>();
  const exclusively = pLimit(1);
  const hasCloud = () => !disk.isCloudAway && existsSync(disk.path("cloud"));
  const disk = {
    storage: "device",
    isCloudAway: false,
    notices: [] as string[],
    before: (_operation: string, _place: string) => {},
    path: (place: string, name = "") =>
      join((place === "cloud" && sharedCloud) || join(root, place), name),
    names: async (place: string) => (await readdir(disk.path(place))).sort(),
    remove: () => rm(root, { recursive: true }),
    /** Starts the app again, or in another tab: only the files and the cache are shared. */
    launch: () => {
      const seen = new Map();
      const library = createLibrary({
        folders: {
          device: folder("device"),
          bases: folder("bases"),
          openCloud: async () => (hasCloud() ? folder("cloud") : undefined),
          chooseCloud: async () => hasCloud(),
          exclusively,
        },
        cache: {
          get: async (key) => cached.get(key),
          set: async (key, text) => void cached.set(key, text),
        },
        storage: {
          get: () => disk.storage,
          set: (place) => Object.assign(disk, { storage: place }),
        },
        lastSeen: (id) => seen.get(id),
        onSaved: (recipe) => seen.set(recipe.id, recipe),
        onNotice: (message) => disk.notices.push(message),
        newId: randomUUID,
      });
      const readRecipe = async (id: string) => seen.set(id, await library.readRecipe(id)).get(id);
      return { ...library, readRecipe };
    },
    cached,
  };

  const folder = (place: string) => {
    const describe = async (name: string) => {
      const { size, mtimeMs } = await stat(disk.path(place, name));
      return { name, size, modifiedAt: mtimeMs };
    };
    const operations = {
      list: async () =>
        Promise.all((await disk.names(place)).filter(isRecipeFileName).map(describe)),
      stat: (name: string) => describe(name).catch(() => undefined),
      read: (name: string) => readFile(disk.path(place, name)).then(decodeFile),
      write: async (name: string, text: string) => {
        const draft = disk.path(place, ".draft");
        await writeFile(draft, text);
        await utimes(draft, clock, clock++);
        await rename(draft, disk.path(place, name));
        return describe(name);
      },
      remove: (name: string) => rm(disk.path(place, name), { force: true }),
    };
    const watched = Object.entries(operations).map(([operation, run]) => [
      operation,
      async (...given) => {
        disk.before(operation, place);
        return run(...given);
      },
    ]);
    return Object.fromEntries(watched);
  };

  for (const place of ["device", "bases", "cloud"]) mkdirSync(join(root, place));
  return disk;
};
