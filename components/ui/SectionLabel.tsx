import type { ReactElement } from "react";
import { View } from "react-native";

import { Overline } from "./Overline";

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <View className="flex-row items-center gap-3 px-1 pb-2 pt-4">
      <Overline role="heading" aria-label={label}>
        {label}
      </Overline>
      <View className="h-px flex-1 bg-divider" />
    </View>
  );
}
