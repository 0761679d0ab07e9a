import { killSpawnedBackends, spawnBackend } from "./process";

const STUBBORN = 'process.on("SIGTERM", () => {}); setTimeout(() => {}, 60_000);';
const ANNOUNCE = 'console.log("Recipe Writer is at http://127.0.0.1");';

test("a backend that never finishes starting is killed", async () => {
  const starting = spawnBackend([process.execPath, "-e", STUBBORN], {});
  await Promise.all([expect(starting).rejects.toThrow("didn't start"), killSpawnedBackends()]);
});

test("a backend that has outlived its launcher is killed", async () => {
  const launcher = ["sh", "-c", '"$0" -e "$1" &', process.execPath, STUBBORN + ANNOUNCE];
  const backend = await spawnBackend(launcher, {});
  await killSpawnedBackends();
  expect(await backend.closed).toEqual([0, null]);
});
