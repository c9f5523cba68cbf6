import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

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

/** Two equal-width buttons, which stack, the second on top, if a label needs more than half. */
export function ButtonRow({ children }: { children: [ReactNode, ReactNode] }): ReactElement {
  return (
    <View className="-m-1 flex-row flex-wrap-reverse">
      {children.map((button, index) => (
        <View key={index} className="min-w-[49%] max-w-full grow p-1">
          {button}
        </View>
      ))}
    </View>
  );
}
