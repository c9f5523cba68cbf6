import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { NumberText } from "@/components/ui/NumberText";
import { SectionLabel } from "@/components/ui/SectionLabel";
import { Touchable } from "@/components/ui/Touchable";
import { useLocalization } from "@/lib/i18n/LocalizationContext";

const ROW_CLASS_NAME =
  "min-h-11 flex-row flex-wrap content-center items-center justify-end gap-x-3 gap-y-1 py-1";

export function SettingsSection({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View>
      <SectionLabel label={label} />
      <View className="rounded-card bg-card px-4 py-2">{children}</View>
    </View>
  );
}

/** A label with its control at the end, or below it where both do not fit. */
export function SettingRow({
  label,
  children,
}: {
  label: string;
  children?: ReactNode;
}): ReactElement {
  return (
    <View className={ROW_CLASS_NAME}>
      <AppText variant="label" style={{ flexGrow: 1 }}>
        {label}
      </AppText>
      {children}
    </View>
  );
}

interface LinkRowProps {
  label: string;
  value: string;
  /** A formatted number that shows the setting's effect. */
  sample?: string;
  onPress(): void;
}

export function LinkRow({ label, value, sample, onPress }: LinkRowProps): ReactElement {
  const { direction } = useLocalization();
  return (
    <Touchable
      label={label}
      aria-valuetext={value}
      onPress={onPress}
      className={`${ROW_CLASS_NAME} active:opacity-50`}
    >
      <View className="max-w-full grow">
        <AppText variant="label">{label}</AppText>
        {sample && (
          <NumberText variant="note" color="content-subtle">
            {sample}
          </NumberText>
        )}
      </View>
      <View className="-me-1 max-w-full flex-row items-center">
        <AppText color="content-subtle">{value}</AppText>
        <Icon
          name={direction === "rtl" ? "chevron-left" : "chevron-right"}
          size={22}
          color="content-subtle"
        />
      </View>
    </Touchable>
  );
}
