import { AndroidConfig, type ConfigPlugin, withDangerousMod } from "expo/config-plugins";
import path from "node:path";

const DEBUG_BUILD_TYPES = ["debug", "debugOptimized"];
const INTERNET_PERMISSION = "android.permission.INTERNET";

async function addInternetPermission(manifestPath: string): Promise<void> {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (document.manifest["uses-permission"] ?? []).filter(
    (permission) => permission.$["android:name"] !== INTERNET_PERMISSION,
  );
  document.manifest["uses-permission"] = [
    ...otherPermissions,
    { $: { "android:name": INTERNET_PERMISSION, "tools:node": "replace" } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

/**
 * Lets Android debug builds reach Metro. `android.blockedPermissions` removes INTERNET in the main
 * manifest, and a build type's manifest takes priority over that one in Gradle's manifest merge.
 */
const withDebugInternetPermission: ConfigPlugin = (config) =>
  // Expo has a typed mod for the main manifest only.
  withDangerousMod(config, [
    "android",
    async (modConfig) => {
      const sourceDirectory = path.join(modConfig.modRequest.platformProjectRoot, "app/src");
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, "AndroidManifest.xml"));
      }
      return modConfig;
    },
  ]);

export default withDebugInternetPermission;
