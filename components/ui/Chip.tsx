import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export function Chip({ label, onPress }: { label: string; onPress(): void }): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      className="min-h-11 justify-center active:opacity-60"
    >
      <View className="min-w-11 max-w-64 rounded-full bg-accent-tint px-3.5 py-2">
        <AppText variant="smallLabel" color="accent-text" align="center" numberOfLines={1}>
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}
