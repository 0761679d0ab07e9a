import { spawn } from "node:child_process";
import { once } from "node:events";
import { createInterface } from "node:readline";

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
  const url = await new Promise<string>((resolve, reject) => {
    closed.then(() => reject(new Error("The backend didn't start")), reject);
    createInterface(child.stdout).on("line", (line) => {
      const address = /^Recipe Writer.* is at (\S+)$/.exec(line)?.[1];
      if (address) resolve(address);
    });
  });
  const pid = child.pid as number;
  const send = (signal?: NodeJS.Signals) => {
    if (child.exitCode === null && child.signalCode === null) process.kill(-pid, signal);
  };
  const stopWithParent = () => send();
  process.once("exit", stopWithParent);

  return {
    url,
    pid,
    /** Resolves once every process that shares its output has gone. */
    closed,
    /** Resolves with the exit code. */
    stop: async (signal: NodeJS.Signals = "SIGTERM"): Promise<number | null> => {
      process.off("exit", stopWithParent);
      send(signal);
      return (await closed)[0];
    },
  };
};
