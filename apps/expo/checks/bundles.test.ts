import { mkdtempSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { APP_DIR, runExpo } from "./testing/expo-cli";

const output = mkdtempSync(join(tmpdir(), "bundles-"));

beforeAll(() => {
  const platforms = ["--platform", "ios", "--platform", "android"];
  runExpo("expo", ["export", ...platforms, "--output-dir", output], APP_DIR);
}, 900_000);

afterAll(() => rmSync(output, { recursive: true }));

test.each(["ios", "android"])("the %s app compiles to Hermes bytecode", (platform) => {
  const { fileMetadata } = JSON.parse(readFileSync(join(output, "metadata.json"), "utf8"));
  const { bundle } = fileMetadata[platform];
  const { size } = statSync(join(output, bundle));
  process.stdout.write(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode\n`);

  expect(bundle).toMatch(/\.hbc$/);
});
