import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { createRequire } from "node:module";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { runInNewContext } from "node:vm";
import { afterAll, beforeAll, describe, expect, test } from "@jest/globals";
import { APP_DIR, NODE_MODULES, runExpo } from "./testing/expo-cli";

const require = createRequire(import.meta.url);
const { AndroidConfig } = require("expo/config-plugins");
const plist = require("@expo/plist").default;

const APP_ID = "org.example.cook";
const GROUPS = { "com.apple.security.application-groups": [`group.${APP_ID}`] };

// A copy, so that a builder's own ios/ and android/ folders are left alone.
const project = mkdtempSync(join(tmpdir(), "projects-"));
const read = (path: string) => readFileSync(join(project, path), "utf8");
const readPlist = (path: string) => plist.parse(read(`ios/${path}`));

const linkedModules = (platform: string) =>
  runExpo("expo-modules-autolinking", ["resolve", "--json", "--platform", platform], APP_DIR);

beforeAll(() => {
  for (const name of ["app.config.ts", "package.json", "assets", "plugins"]) {
    cpSync(join(APP_DIR, name), join(project, name), { recursive: true });
  }
  symlinkSync(NODE_MODULES, join(project, "node_modules"));
  runExpo("expo", ["prebuild", "--no-install"], project, { APP_ID });
}, 300_000);

afterAll(() => rmSync(project, { recursive: true }));

describe("the iOS project", () => {
  const info = () => readPlist("RecipeWriter/Info.plist");

  test("is entitled to iCloud documents, urgent timers and one app group, and not to push", () => {
    const entitlements = readPlist("RecipeWriter/RecipeWriter.entitlements");
    expect(entitlements).toMatchObject({
      ...GROUPS,
      "com.apple.developer.icloud-services": ["CloudDocuments"],
      "com.apple.developer.ubiquity-container-identifiers": [`iCloud.${APP_ID}`],
      "com.apple.developer.usernotifications.time-sensitive": true,
    });
    expect(Object.keys(entitlements)).not.toContain("aps-environment");
    expect(info().NSUbiquitousContainers[`iCloud.${APP_ID}`]).toMatchObject({
      NSUbiquitousContainerIsDocumentScopePublic: true,
    });
  });

  test("has the Live Activity", () => {
    expect(info().NSSupportsLiveActivities).toBe(true);
    expect(read("ios/ExpoWidgetsTarget/index.swift")).toContain("WidgetLiveActivity()");
    expect(readPlist("ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements")).toMatchObject(GROUPS);
    expect(read("ios/RecipeWriter.xcodeproj/project.pbxproj")).toContain(`"${APP_ID}.widgets"`);
  });

  test("has a share extension for pages and text, which can wake the app", () => {
    const { NSExtension } = readPlist("AddtoRecipeWriter/ShareExtension-Info.plist");
    expect(NSExtension.NSExtensionAttributes.NSExtensionActivationRule).toMatchObject({
      NSExtensionActivationSupportsWebURLWithMaxCount: 1,
      NSExtensionActivationSupportsText: true,
    });
    expect(readPlist("AddtoRecipeWriter/ShareExtension.entitlements")).toMatchObject(GROUPS);
    expect(read("ios/AddtoRecipeWriter/ShareViewController.swift")).toContain('"recipewriter"');
    expect(info().CFBundleURLTypes[0].CFBundleURLSchemes).toContain("recipewriter");
  });

  test("takes a Safari page by its own address, whatever its <base> says", () => {
    const href = "https://example.com/recipes/pie";
    const document = { baseURI: "https://example.com/", querySelectorAll: () => [] };
    const script = read("ios/AddtoRecipeWriter/ShareExtensionPreprocessor.js");
    const results: unknown[] = [];
    runInNewContext(`${script}; ExtensionPreprocessingJS`, { document, location: { href } }).run({
      completionFunction: (result: unknown) => results.push(result),
    });
    expect(results).toEqual([{ baseURI: href, meta: expect.any(String) }]);
  });

  test("opens copies of .recipe files", () => {
    const [type] = info().UTExportedTypeDeclarations;
    expect(type.UTTypeTagSpecification["public.filename-extension"]).toEqual(["recipe"]);
    expect(info().CFBundleDocumentTypes[0].LSItemContentTypes).toEqual([type.UTTypeIdentifier]);
    expect(info().LSSupportsOpeningDocumentsInPlace).toBe(false);
  });

  test("may use plain HTTP on the local network only", () => {
    expect(info().NSAppTransportSecurity).toMatchObject({
      NSAllowsLocalNetworking: true,
      NSAllowsArbitraryLoads: false,
    });
    expect(info().NSLocalNetworkUsageDescription).toContain("recipe server");
  });

  test("links the app's own module", () => {
    expect(linkedModules("apple")).toContain("SystemModelModule");
  });
});

describe("the Android project", () => {
  type Element = { $: Record<string, string> } & Record<string, Element[]>;
  let manifest: Element;
  const application = () => manifest.application[0];
  const nameOf = ({ $ }: Element) => $["android:name"];
  const dataAcceptedBy = (action: string) =>
    application()
      .activity[0]["intent-filter"].filter((filter) => nameOf(filter.action[0]).endsWith(action))
      .flatMap((filter) => filter.data.map(({ $ }) => $));

  beforeAll(async () => {
    const path = join(project, "android/app/src/main/AndroidManifest.xml");
    ({ manifest } = await AndroidConfig.Manifest.readAndroidManifestAsync(path));
  });

  test("asks for what timers and writing need, and not for storage", () => {
    const asked = manifest["uses-permission"]
      .filter(({ $ }) => $["tools:node"] !== "remove")
      .map((permission) => nameOf(permission).replace("android.permission.", ""));
    expect(asked.sort()).toEqual([
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_DATA_SYNC",
      "INTERNET",
      "POST_NOTIFICATIONS",
      "SCHEDULE_EXACT_ALARM",
      "VIBRATE",
      "WAKE_LOCK",
    ]);
  });

  test("has the writing service, with its icon and a channel that shows on the lock screen", () => {
    const [service] = application().service;
    const source = `${nameOf(service).replaceAll(".", "/")}.java`;
    expect(service.$["android:foregroundServiceType"]).toBe("dataSync");
    expect(
      read(`node_modules/react-native-background-actions/android/src/main/java/${source}`),
    ).toContain("IMPORTANCE_DEFAULT");
    const icon = "android/app/src/main/res/drawable-xxhdpi/notification_icon.png";
    expect(existsSync(join(project, icon))).toBe(true);
  });

  test("takes shared links and opens .recipe files in its one activity", () => {
    expect(dataAcceptedBy("SEND")).toEqual([{ "android:mimeType": "text/plain" }]);
    expect(dataAcceptedBy("VIEW")).toEqual(
      expect.arrayContaining([
        { "android:scheme": "content", "android:mimeType": "application/octet-stream" },
        expect.objectContaining({ "android:pathPattern": ".*\\\\.recipe" }),
      ]),
    );
    expect(application().activity[0].$["android:launchMode"]).toBe("singleTask");
  });

  test("forgets an old share when the system restores it, and keeps a new one", () => {
    const activity = read(
      `android/app/src/main/java/${APP_ID.replaceAll(".", "/")}/MainActivity.kt`,
    );
    expect(activity).toMatch(/fun onCreate.*setDataAndType\(null, null\).*super\.onCreate/s);
    expect(activity).toMatch(/^ {2}override fun onNewIntent.*^ {2}override fun onCreate/ms);
    const singleton = /expo\.modules\.[\w.]+Singleton/.exec(activity)?.[0].replaceAll(".", "/");
    expect(read(`node_modules/expo-share-intent/android/src/main/java/${singleton}.kt`)).toMatch(
      /var intent.*var isPending/s,
    );
  });

  test("may reach a model on the local network over plain HTTP, in a release too", () => {
    expect(application().$["android:usesCleartextTraffic"]).toBe("true");
  });

  test("keeps ML Kit whole in a minified release", () => {
    const ofModule = (name: string) =>
      readFileSync(join(APP_DIR, "modules/system-model/android", name), "utf8");
    const [, rules] = /consumerProguardFiles '(.+)'/.exec(ofModule("build.gradle"));
    expect(ofModule(rules)).toContain("-keep class com.google.mlkit.** { *; }");
  });

  test("backs the recipes up", () => {
    expect(application().$["android:allowBackup"]).toBe("true");
    expect(application().$["android:dataExtractionRules"]).toBeUndefined();
  });

  test("links the app's own modules, on an Android that ML Kit supports", () => {
    const linked = linkedModules("android");
    expect(linked).toContain("recipewriter.systemmodel.SystemModelModule");
    expect(linked).toContain("recipewriter.documenttree.DocumentTreeModule");
    expect(linked).not.toContain("expo-widgets");
    expect(read("android/gradle.properties")).toContain("android.minSdkVersion=26");
  });
});
