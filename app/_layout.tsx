import "@/global.css";

import { Stack } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { AppRoot } from "@/components/shell/AppRoot";

void preventAutoHideAsync();

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactElement {
  return (
    // Expo Router's own provider reports no insets in the browser preview.
    <SafeAreaProvider>
      <AppRoot>
        <Stack screenOptions={{ headerShown: false }} />
      </AppRoot>
    </SafeAreaProvider>
  );
}
