import type { ReactElement } from "react";
import { View } from "react-native";

/** A box dashed on all sides and clipped to its top, as one dashed side is unreliable on iOS. */
export function DashedRule(): ReactElement {
  return (
    <View className="h-px overflow-hidden">
      <View className="-mx-px h-1 border border-dashed border-divider" />
    </View>
  );
}
