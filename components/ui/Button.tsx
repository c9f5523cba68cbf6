import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { useTheme } from "@/lib/theme/ThemeContext";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

const BUTTON_VARIANTS = {
  primary: { background: "bg-accent", color: "on-accent" },
  secondary: { background: "bg-control", color: "content" },
  tinted: { background: "bg-accent-tint", color: "accent-text" },
  danger: { background: "bg-danger", color: "on-danger" },
  dangerTinted: { background: "bg-danger-tint", color: "danger" },
} as const;

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof BUTTON_VARIANTS;
  icon?: IconName;
  disabled?: boolean;
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  disabled = false,
}: ButtonProps): ReactElement {
  const { background, color } = BUTTON_VARIANTS[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      className={`min-h-12 max-w-full grow flex-row items-center justify-center gap-2 rounded-button px-3 py-2 active:opacity-70 ${background} ${disabled ? "opacity-40" : "opacity-100"}`}
    >
      {icon && <Icon name={icon} size={20} color={color} />}
      <AppText variant="label" color={color} align="center" maxScale={1.5}>
        {label}
      </AppText>
    </Touchable>
  );
}

const STACKING_FONT_SCALE = 1.3;

/** Two equal-width buttons, which stack under large text. */
export function ButtonRow({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  const isStacked = useTheme().fontScale > STACKING_FONT_SCALE;
  const cellClassName = isStacked ? "" : "flex-1";
  return (
    <View className={isStacked ? "flex-col-reverse gap-2" : "flex-row gap-3"}>
      <View className={cellClassName}>{children[0]}</View>
      <View className={cellClassName}>{children[1]}</View>
    </View>
  );
}
