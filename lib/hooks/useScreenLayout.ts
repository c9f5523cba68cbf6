import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { type ScreenLayout, getScreenLayout } from "@/lib/theme/layout";

export function useScreenLayout(): ScreenLayout {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return getScreenLayout(width - insets.left - insets.right, height);
}
