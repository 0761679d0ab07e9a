import { readSettings, withDefaults } from "./settings";

test("unset and blank variables give the safe defaults", () => {
  expect(withDefaults(readSettings({ PORT: "", HOST: " ", MODEL_URL: "" }))).toMatchObject({
    port: 8787,
    host: "127.0.0.1",
    dataDir: ".data",
    trustProxy: false,
    allowedHosts: [],
  });
});

test("variables are read as people type them", () => {
  const typed = {
    PORT: "0",
    MODEL_KEY: "sk-1\n",
    ALLOWED_HOSTS: "Cook.example, nas",
    TRUST_PROXY: "1",
  };
  expect(readSettings(typed)).toMatchObject({
    port: 0,
    modelKey: "sk-1",
    allowedHosts: ["cook.example", "nas"],
    trustProxy: true,
  });
});

test.each([
  ["PORT", "eighty"],
  ["PORT", "70000"],
  ["MODEL_URL", "localhost:8080/v1"],
  ["MODEL_CONCURRENCY", "-3"],
  ["REDIS_URL", "http://:hunter2@cache"],
  ["ALLOWED_HOSTS", "https://cook.example"],
  ["TRUST_PROXY", "perhaps"],
])("a bad %s is named, and its value is not repeated", (name, value) => {
  expect(() => readSettings({ [name]: value })).toThrow(new RegExp(`^${name} must `));
  expect(() => readSettings({ [name]: value })).not.toThrow(value);
});
