import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";

export function Badge({ label }: { label: string }): ReactElement {
  return (
    <View className="rounded-full bg-accent-tint px-2 py-px">
      <AppText variant="caption" color="accent-text" maxScale={1.4}>
        {label}
      </AppText>
    </View>
  );
}
