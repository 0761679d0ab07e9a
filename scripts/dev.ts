import { spawn } from "node:child_process";
import { runCli } from "@recipe-writer/api";
import { EXPO_CLI, EXPO_DIR } from "./paths";

// A phone reaches the backend over the local network, as it does Metro.
process.env.HOST ||= "0.0.0.0";
console.log(`Listening on ${process.env.HOST}, so that a phone on this network can connect.`);
await runCli();

const metro = spawn(process.execPath, [EXPO_CLI, "start", "--dev-client"], {
  cwd: EXPO_DIR,
  stdio: "inherit",
  env: { ...process.env, EXPO_NO_TELEMETRY: "1" },
});
metro.on("exit", () => process.emit("SIGINT"));
process.on("exit", () => metro.kill());
