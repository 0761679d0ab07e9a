import { AVAILABILITIES } from "../device/on-device-ai/contract";
import { gateFor } from "./gate";

const fine = {
  source: "server",
  online: true,
  onDeviceAi: "available",
  hasOwnKey: true,
  quotaSpent: false,
};

test.each([
  ["suggest", {}, undefined],
  ["suggest", { online: false }, "offline"],
  ["write", { quotaSpent: true }, "daily_limit"],
  ["write", { quotaSpent: true, source: "ownKey" }, undefined],
  ["write", { modelTrouble: "Downloading", source: "ownKey" }, undefined],
  ["change", { source: "ownKey", hasOwnKey: false }, "no_key"],
  ["change", { source: "ownKey", onDeviceAi: "unsupported" }, "unsupported"],
  ["suggest", { online: false, onDeviceAi: "unsupported" }, "unsupported"],
  ["icon", { onDeviceAi: "unsupported", modelTrouble: "Downloading" }, undefined],
  ["icon", { online: false }, "offline"],
  ["icon", { online: false, source: "ownKey", hasOwnKey: false }, undefined],
])("%s with %j is blocked by %s", (feature, conditions, reason) => {
  expect(gateFor(feature, { ...fine, ...conditions }).reason).toBe(reason);
});

test("each state without on-device AI has its own words, and says what still works", () => {
  const lacking = AVAILABILITIES.filter((state) => state !== "available");
  const gates = lacking.map((onDeviceAi) => gateFor("suggest", { ...fine, onDeviceAi }));
  expect(new Set(gates.map(({ blocked }) => blocked)).size).toBe(lacking.length);
  for (const { detail } of gates) expect(detail).toContain("edit by hand");
});

test("a backend with no model speaks for itself", () => {
  const modelTrouble = "Downloading the model: 40%";
  expect(gateFor("suggest", { ...fine, modelTrouble }).detail).toBe(modelTrouble);
});
