import { afterEach, expect, test } from "@jest/globals";

afterEach(() => {
  delete process.env.EXPO_PUBLIC_API_URL;
});

test("a development build looks on the computer that runs Metro", () => {
  expect(require(".").backendAddress).toBe("http://127.0.0.1:8787");
});

test("an address set at build time comes first", () => {
  process.env.EXPO_PUBLIC_API_URL = "https://recipes.example/";
  expect(require(".").backendAddress).toBe("https://recipes.example");
});
