import { Tabs } from "expo-router/js-tabs";
import type { ReactElement } from "react";

import { FloatingTabBar } from "@/components/shell/FloatingTabBar";

export default function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <FloatingTabBar {...props} />}>
      <Tabs.Screen name="index" />
      <Tabs.Screen name="archive" />
      <Tabs.Screen name="settings" />
    </Tabs>
  );
}
