import { randomUUID } from "node:crypto";
import { existsSync, mkdirSync, mkdtempSync } from "node:fs";
import { readdir, readFile, rename, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { isRecipeFileName } from "@recipe-writer/core/files";
import { buildBody, sortText } from "@recipe-writer/core/sorting";
import { createLibrary } from "../create-library";

export const soup = (title = "Leek soup") =>
  buildBody(
    sortText(
      "Serves 2\nIngredients:\n2 leeks\n500 ml stock\nSteps:\nSimmer the leeks in the stock for 20 minutes.",
    ),
    { title },
    randomUUID,
  );

/** A library over two real folders. `before` runs ahead of every file operation, and may throw. */
export const createDisk = () => {
  const root = mkdtempSync(join(tmpdir(), "recipe-library-"));
  const cached = new Map<string, string>();
  const disk = {
    storage: "device",
    notices: [] as string[],
    before: (_operation: string, _place: string) => {},
    path: (place: string, name = "") => join(root, place, name),
    names: async (place: string) => (await readdir(disk.path(place))).sort(),
    remove: () => rm(root, { recursive: true }),
    /** Starts the app again: only the files and the cache remain. */
    launch: () => {
      const seen = new Map();
      return createLibrary({
        folders: {
          device: folder("device"),
          openCloud: async () => (existsSync(disk.path("cloud")) ? folder("cloud") : undefined),
          chooseCloud: async () => existsSync(disk.path("cloud")),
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
      read: (name: string) => readFile(disk.path(place, name), "utf8"),
      write: async (name: string, text: string) => {
        await writeFile(disk.path(place, ".draft"), text);
        await rename(disk.path(place, ".draft"), disk.path(place, name));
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

  for (const place of ["device", "cloud"]) mkdirSync(disk.path(place));
  return disk;
};
