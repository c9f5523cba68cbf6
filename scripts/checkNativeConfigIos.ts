import plist from "@expo/plist";
import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import path from "node:path";

import { LANGUAGES } from "@/lib/settings/languages";

type PrivacyManifest = {
  NSPrivacyTracking?: boolean;
  NSPrivacyCollectedDataTypes?: unknown[];
  NSPrivacyAccessedAPITypes?: {
    NSPrivacyAccessedAPIType: string;
    NSPrivacyAccessedAPITypeReasons: string[];
  }[];
};

/** Apple allows only a third-party SDK, not an app, to declare these reason codes. */
const SDK_ONLY_REASONS = ["0A2A.1", "C56D.1"];

function readPlist<Content>(filePath: string): Content {
  return plist.parse(readFileSync(filePath, "utf8")) as Content;
}

function checkInfoPlist(filePath: string): void {
  const info = readPlist<Record<string, unknown>>(filePath);
  const usageKeys = Object.keys(info).filter((key) => key.includes("UsageDescription"));
  assert.ok(usageKeys.length === 0, `Info.plist contains ${usageKeys.join(", ")}.`);

  const expectedValues = {
    ITSAppUsesNonExemptEncryption: false,
    ExpoLocalization_supportsRTL: false,
    CFBundleLocalizations: LANGUAGES,
  };
  for (const [key, expected] of Object.entries(expectedValues)) {
    assert.deepEqual(info[key], expected, `${key} in Info.plist must be ${String(expected)}.`);
  }
}

/** Returns one "<API category> <reason code>" string per reason that an app can declare. */
function getApiReasons(manifest: PrivacyManifest): string[] {
  return (manifest.NSPrivacyAccessedAPITypes ?? []).flatMap((api) =>
    api.NSPrivacyAccessedAPITypeReasons.filter((reason) => !SDK_ONLY_REASONS.includes(reason)).map(
      (reason) => `${api.NSPrivacyAccessedAPIType} ${reason}`,
    ),
  );
}

function checkPrivacyManifests(appManifestPath: string, libraryManifestPaths: string[]): void {
  assert.ok(libraryManifestPaths.length > 0, "node_modules contains no PrivacyInfo.xcprivacy.");
  const declaredReasons = getApiReasons(readPlist(appManifestPath));

  for (const manifestPath of [appManifestPath, ...libraryManifestPaths]) {
    const manifest = readPlist<PrivacyManifest>(manifestPath);
    assert.ok(!manifest.NSPrivacyTracking, `${manifestPath} declares tracking.`);
    assert.ok(
      !manifest.NSPrivacyCollectedDataTypes?.length,
      `${manifestPath} declares data collection.`,
    );
    for (const reason of getApiReasons(manifest)) {
      assert.ok(
        declaredReasons.includes(reason),
        `${manifestPath} declares ${reason}, which ios.privacyManifests omits.`,
      );
    }
  }
}

/** Checks the prebuild output in `projectDirectory`. `libraryFiles` lists all of node_modules. */
export function checkIosProject(projectDirectory: string, libraryFiles: string[]): void {
  const targetDirectory = path.join(projectDirectory, "Tallyroll");
  checkInfoPlist(path.join(targetDirectory, "Info.plist"));
  checkPrivacyManifests(
    path.join(targetDirectory, "PrivacyInfo.xcprivacy"),
    libraryFiles.filter((file) => file.endsWith(".xcprivacy")),
  );
}
