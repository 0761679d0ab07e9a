import fs from "node:fs";
import { expect, test } from "@jest/globals";
import { LIMITS } from "@recipe-writer/core/schemas";
import { disk } from "../testing/disk";
import { documentUri, pathOf, uriOf } from "../testing/file-system";
import { isIos, phone, shareIntoApp } from "../testing/phone";
import { settle } from "../testing/settle";
import type { Incoming } from "./contract";

const listen = async () => {
  const { act, renderHook } = require("@testing-library/react-native/pure");
  const heard: Incoming[] = [];
  await renderHook(() => require(".").useIncoming((incoming: Incoming) => heard.push(incoming)));
  const after = async (happening: () => unknown) => {
    await act(async () => happening());
    for (let turn = 0; turn < 3; turn++) await act(settle);
    return heard;
  };
  return after;
};

const route = (path: string, initial: boolean) =>
  require("./system-links").routeSystemLink({ path, initial });

/** On iOS a share comes with a link, which the router passes on. */
const share = (text: string) => {
  shareIntoApp(text);
  if (isIos) route(`${phone.link}`, false);
};

const sendFile = (text: string) => {
  fs.mkdirSync(disk.path("device/Documents/Inbox"), { recursive: true });
  const uri = isIos ? uriOf(disk.path("device/Documents/Inbox/My pie.recipe")) : documentUri("pie");
  fs.writeFileSync(pathOf(uri), text);
  return uri;
};

test("hears the share that launched the app, and later ones, once each", async () => {
  share("https://example.com/pie");
  const after = await listen();
  await after(() => undefined);
  await after(() => share("https://example.com/pie"));
  expect(await after(() => share("2 eggs"))).toEqual([
    { kind: "url", url: "https://example.com/pie" },
    { kind: "url", url: "https://example.com/pie" },
    { kind: "text", text: "2 eggs" },
  ]);
});

test("reads the file that launched the app, and clears only iOS's copy of it", async () => {
  const uri = sendFile("{}");
  expect(route(uri, true)).toBe("/");
  const after = await listen();
  expect(await after(() => undefined)).toMatchObject([{ kind: "file", text: "{}" }]);
  expect(fs.existsSync(pathOf(uri))).toBe(!isIos);
});

test("says why a file cannot be taken", async () => {
  const after = await listen();
  await after(() => route(sendFile("x".repeat(LIMITS.fileBytes + 1)), false));
  expect(await after(() => route(documentUri("gone"), false))).toEqual([
    { kind: "unreadable", message: "This file is too large to be a recipe" },
    { kind: "unreadable", message: "Couldn't read this file" },
  ]);
});

test("leaves the screen alone for a delivery, and routes the app's own links", () => {
  expect(route("recipewriter://dataUrl=recipewriterShareKey#weburl", false)).toBeNull();
  expect(route("recipewriter://kitchen", false)).toBe("recipewriter://kitchen");
});

test("gives a picked file by its own name, and nothing for a closed picker", async () => {
  const { pickRecipeFile } = require(".");
  expect(await pickRecipeFile()).toBeUndefined();
  phone.pickedFile = { uri: sendFile("{}"), name: "Pie.RECIPE" };
  expect(await pickRecipeFile()).toEqual({ name: "Pie.RECIPE", text: "{}" });
});
