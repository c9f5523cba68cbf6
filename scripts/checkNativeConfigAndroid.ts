import { AndroidConfig } from "expo/config-plugins";
import assert from "node:assert/strict";
import path from "node:path";

type AndroidManifest = AndroidConfig.Manifest.AndroidManifest;
type Permission = AndroidConfig.Manifest.ManifestUsesPermission["$"];

const { getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

/** The manifests that Gradle merges into a release build. */
const RELEASE_MANIFEST_PATTERN = /[\\/]src[\\/](main|release)[\\/]AndroidManifest\.xml$/;

function getPermissions({ manifest }: AndroidManifest): Permission[] {
  const elements = [manifest["uses-permission"], manifest["uses-permission-sdk-23"]];
  return elements.flatMap((element) => element ?? []).map((element) => element.$);
}

function isRemoved(permission: Permission): boolean {
  return permission["tools:node"] === "remove";
}

async function checkReleasePermissions(
  mainManifestPath: string,
  libraryManifestPaths: string[],
): Promise<void> {
  assert.ok(libraryManifestPaths.length > 0, "node_modules contains no AndroidManifest.xml.");
  const blockedNames = getPermissions(await readAndroidManifestAsync(mainManifestPath))
    .filter(isRemoved)
    .map((permission) => permission["android:name"]);

  for (const manifestPath of [mainManifestPath, ...libraryManifestPaths]) {
    const requestedNames = getPermissions(await readAndroidManifestAsync(manifestPath))
      .filter((permission) => !isRemoved(permission))
      .map((permission) => permission["android:name"])
      .filter((name) => !blockedNames.includes(name));
    assert.ok(
      requestedNames.length === 0,
      `${manifestPath} requests ${requestedNames.join(", ")}, which android.blockedPermissions omits.`,
    );
  }
}

async function checkDebugPermissions(manifestPath: string): Promise<void> {
  const internetPermission = getPermissions(await readAndroidManifestAsync(manifestPath)).find(
    (permission) => permission["android:name"] === "android.permission.INTERNET",
  );
  assert.ok(
    internetPermission && !isRemoved(internetPermission),
    `${manifestPath} must request INTERNET to reach Metro.`,
  );
}

async function checkApplicationAttributes(manifestPath: string): Promise<void> {
  const attributes = getMainApplicationOrThrow(await readAndroidManifestAsync(manifestPath)).$;
  assert.equal(attributes["android:allowBackup"], "false", "android:allowBackup must be false.");
  assert.equal(attributes["android:supportsRtl"], "false", "android:supportsRtl must be false.");
}

/** Checks the prebuild output in `projectDirectory`. `libraryFiles` lists all of node_modules. */
export async function checkAndroidProject(
  projectDirectory: string,
  libraryFiles: string[],
): Promise<void> {
  const getManifestPath = (sourceSet: string): string =>
    path.join(projectDirectory, "app/src", sourceSet, "AndroidManifest.xml");

  await checkReleasePermissions(
    getManifestPath("main"),
    libraryFiles.filter((file) => RELEASE_MANIFEST_PATTERN.test(file)),
  );
  await checkApplicationAttributes(getManifestPath("main"));
  await checkDebugPermissions(getManifestPath("debug"));
  await checkDebugPermissions(getManifestPath("debugOptimized"));
}
