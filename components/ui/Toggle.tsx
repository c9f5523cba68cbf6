import type { ReactElement } from "react";
import { Switch } from "react-native";

import { useTheme } from "@/lib/theme/ThemeContext";

interface ToggleProps {
  label: string;
  value: boolean;
  onChange(value: boolean): void;
}

export function Toggle({ label, value, onChange }: ToggleProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Switch
      accessibilityLabel={label}
      value={value}
      onValueChange={onChange}
      hitSlop={8}
      thumbColor={colors.thumb}
      trackColor={{ false: colors.track, true: colors.accent }}
      ios_backgroundColor={colors.track}
    />
  );
}
