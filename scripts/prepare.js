// npm's `prepare` hook, the only one that it runs both for `npm pack` and for an install from git.
// Plain JavaScript, since nothing may be installed yet.
import { execSync } from "node:child_process";
import { existsSync, rmSync } from "node:fs";

// The hook also follows every install in a clone. Only npm's packing sets this variable.
const { npm_package_resolved: isPacking, ...env } = process.env;

if (isPacking) {
  // From git, npm has just installed versions of its own choosing. We build from the locked ones.
  if (existsSync("node_modules/.package-lock.json")) rmSync("node_modules", { recursive: true });
  // Output goes to stderr, because `npm pack` prints the tarball's name on stdout.
  execSync("npm run setup && npm run build:package", { env, stdio: ["ignore", 2, 2] });
}
