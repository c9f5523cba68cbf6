import "@/global.css";

import { Stack } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";
import type { ReactElement } from "react";

import { AppRoot } from "@/components/shell/AppRoot";

void preventAutoHideAsync();

export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout(): ReactElement {
  return (
    <AppRoot>
      <Stack screenOptions={{ headerShown: false }} />
    </AppRoot>
  );
}
