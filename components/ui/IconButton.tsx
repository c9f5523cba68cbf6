import type { ReactElement } from "react";

import type { ColorToken } from "@/lib/theme/palette";

import { Icon, type IconName } from "./Icon";
import { Touchable } from "./Touchable";

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  color?: ColorToken;
  disabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  color = "content-subtle",
  disabled = false,
}: IconButtonProps): ReactElement {
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={disabled}
      className={`h-11 w-11 items-center justify-center rounded-full active:bg-divider ${disabled ? "opacity-40" : "opacity-100"}`}
    >
      <Icon name={icon} color={color} />
    </Touchable>
  );
}
