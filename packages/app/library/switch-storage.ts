import { catalogOf } from "./catalog";
import { deliver, deliverWaiting, release } from "./deliver";
import { CloudUnavailable } from "./errors";
import type { Place } from "./file-index";
import type { Workings } from "./workings";

const notCopied = (cause: unknown): never => {
  throw new Error("Couldn't copy your recipes there, so they stay where they are", { cause });
};

/** Every recipe is in the cloud drive before any leaves the device. */
const enterCloud = async (library: Workings): Promise<void> => {
  const known = library.survey.index.files();
  const cloud = catalogOf(known, "cloud");
  const recipes = catalogOf(known, "device").filesById;
  for (const recipe of recipes) await deliver(library, recipe, cloud).catch(notCopied);
  library.storage.set("cloud");
  // One that cannot be removed is only a spare copy.
  for (const recipe of recipes) await release(library, recipe).catch(() => undefined);
};

/** The cloud folder is left whole, since other devices may use it. */
const leaveCloud = async (library: Workings): Promise<void> => {
  const { survey, files, bases } = library;
  await deliverWaiting(library);
  const known = survey.index.files();
  const onDevice = catalogOf(known, "device").filesById;
  try {
    for (const [id, [file]] of catalogOf(known, "cloud").filesById) {
      if (onDevice.has(id)) continue;
      const stored = await files.read(file, id);
      if (!stored) throw new Error(`${file.name} has just moved`);
      await bases.set(id, stored.text);
      await files.verify(await files.write("device", stored), true);
    }
  } catch (cause) {
    // The copies made so far go again, so that none outlives its recipe in the cloud drive.
    for (const copy of catalogOf(survey.index.files(), "device").filesById) {
      if (!onDevice.has(copy[0])) await release(library, copy).catch(() => undefined);
    }
    notCopied(cause);
  }
  library.storage.set("device");
};

export const switchStorage = async (library: Workings, target: Place): Promise<void> => {
  const { survey, storage } = library;
  if (target === "device" && storage.get() === "device") return;
  try {
    await survey.rescan(true);
    const { unreachable, skipped } = survey.state();
    if (unreachable.includes("cloud")) {
      throw new CloudUnavailable(
        target === "device" ? "its recipes can't be copied to this device" : undefined,
      );
    }
    if (unreachable.includes("device")) throw new Error("Couldn't open the recipe folder");

    await (target === "cloud" ? enterCloud(library) : leaveCloud(library));
    if (skipped.some(({ place }) => place !== target)) {
      library.onNotice("Files that couldn't be read were left where they are");
    }
  } finally {
    await survey.rescan();
  }
};
