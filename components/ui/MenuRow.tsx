import type { ReactElement } from "react";

import { AppText } from "./AppText";
import { Icon, type IconName } from "./Icon";
import { NumberText } from "./NumberText";
import { Touchable } from "./Touchable";

export interface MenuAction {
  icon: IconName;
  label: string;
  onPerform(): void;
  /** A formatted number at the end of the row. */
  value?: string;
  isDestructive?: boolean;
  disabled?: boolean;
}

export function MenuRow(action: MenuAction): ReactElement {
  const { icon, label, onPerform, value, isDestructive = false, disabled = false } = action;
  const color = isDestructive ? "danger" : "content";
  return (
    <Touchable
      label={label}
      aria-valuetext={value}
      onPress={onPerform}
      disabled={disabled}
      className={`min-h-[52px] flex-row items-center gap-3.5 border-t border-divider py-2 active:opacity-50 ${disabled ? "opacity-40" : "opacity-100"}`}
    >
      <Icon name={icon} size={22} color={color} />
      <AppText variant="option" color={color} style={{ flexGrow: 1 }}>
        {label}
      </AppText>
      {value !== undefined && <NumberText color="content-subtle">{value}</NumberText>}
    </Touchable>
  );
}
