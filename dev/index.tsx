import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { type ReactElement, useEffect, useState } from "react";
import { Linking } from "react-native";

import { StoreSourceContext } from "@/lib/state/contexts";
import { FontScaleContext } from "@/lib/theme/ThemeContext";

import { type LaunchOptions, readLaunchOptions } from "./readLaunchOptions";
import { ScenarioPicker } from "./ScenarioPicker";

const routeContext = require.context("../app");

/** Runs the app on a stand-in store, chosen from a list or by the launch URL's query. */
function DevRoot(): ReactElement | null {
  const [options, setOptions] = useState<LaunchOptions | null>();

  useEffect(() => {
    void Linking.getInitialURL().then((url) =>
      setOptions(readLaunchOptions(new URLSearchParams(url?.split("?")[1]))),
    );
  }, []);

  if (options === undefined) return null;
  if (options === null) {
    return (
      <ScenarioPicker
        onSelect={(scenario) => setOptions(readLaunchOptions(new URLSearchParams({ scenario })))}
      />
    );
  }
  return (
    <StoreSourceContext value={options.source}>
      <FontScaleContext value={options.fontScale}>
        <ExpoRoot context={routeContext} />
      </FontScaleContext>
    </StoreSourceContext>
  );
}

registerRootComponent(DevRoot);
