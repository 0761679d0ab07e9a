import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

/** Resolves with the exit code. */
type Stop = (signal?: NodeJS.Signals) => Promise<number | null>;

const running = new Set<Stop>();

const signalGroup = (leader: number, signal: NodeJS.Signals): void => {
  try {
    process.kill(-leader, signal);
  } catch (error) {
    // A group is gone a moment before its output is seen to close.
    if ((error as NodeJS.ErrnoException).code !== "ESRCH") throw error;
  }
};

/** Ends every backend spawned here, even one that is still starting or has outlived its launcher. */
export const killSpawnedBackends = async (): Promise<void> => {
  for (const stop of running) await stop("SIGKILL");
};

/** Runs a backend's command on a free port, and resolves once it has printed its address. */
export const spawnBackend = async (
  [command, ...args]: [string, ...string[]],
  environment: Record<string, string>,
  cwd?: string,
) => {
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, HOST: "", REDIS_URL: "", MODEL_NAME: "", PORT: "0", ...environment },
    stdio: ["ignore", "pipe", "inherit"],
    // A group of its own, so that stopping reaches past a launcher such as npx.
    detached: true,
  });
  const closed = once(child, "close");
  const pid = child.pid as number;
  const stop: Stop = async (signal = "SIGTERM") => {
    if (running.has(stop)) signalGroup(pid, signal);
    return (await closed)[0];
  };
  const stopWithParent = (): void => void stop();
  running.add(stop);
  process.once("exit", stopWithParent);
  child.once("close", () => {
    running.delete(stop);
    process.off("exit", stopWithParent);
  });

  const url = await new Promise<string>((resolve, reject) => {
    closed.then(
      ([code, signal]) => reject(new Error(`The backend didn't start (${signal ?? code})`)),
      reject,
    );
    createInterface(child.stdout).on("line", (line) => {
      const address = /^Recipe Writer.* is at (\S+)$/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });

  return {
    url,
    pid,
    /** Resolves once every process that shares its output has gone. */
    closed,
    stop,
  };
};
