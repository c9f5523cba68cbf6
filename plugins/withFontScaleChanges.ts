import { AndroidConfig, type ConfigPlugin, withAndroidManifest } from "expo/config-plugins";

/**
 * Keeps Android from recreating the activity when the font or display size changes, which would
 * discard an open note and any line that is waiting in the write queue.
 */
const withFontScaleChanges: ConfigPlugin = (config) =>
  withAndroidManifest(config, (modConfig) => {
    const attributes = AndroidConfig.Manifest.getMainActivityOrThrow(modConfig.modResults).$;
    const handledChanges = attributes["android:configChanges"]?.split("|") ?? [];
    attributes["android:configChanges"] = [
      ...new Set([...handledChanges, "fontScale", "density"]),
    ].join("|");
    return modConfig;
  });

export default withFontScaleChanges;
