import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  isLarge?: boolean;
  isDanger?: boolean;
}

export function IconTile({ icon, isLarge = false, isDanger = false }: IconTileProps): ReactElement {
  const size = isLarge ? "h-14 w-14 rounded-card" : "h-11 w-11 rounded-button";
  const background = isDanger ? "bg-danger-tint" : "bg-accent-tint";
  return (
    <View className={`items-center justify-center ${size} ${background}`}>
      <Icon name={icon} size={isLarge ? 28 : 24} color={isDanger ? "danger" : "accent-text"} />
    </View>
  );
}
