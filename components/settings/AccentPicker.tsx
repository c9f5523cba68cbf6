import type { ReactElement } from "react";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { SETTING_OPTIONS, type Settings } from "@/lib/settings/settings";
import { getPalette } from "@/lib/theme/palette";
import { useTheme } from "@/lib/theme/ThemeContext";

interface AccentPickerProps {
  value: Settings["accent"];
  onChange(accent: Settings["accent"]): void;
}

export function AccentPicker({ value, onChange }: AccentPickerProps): ReactElement {
  const { t } = useLocalization();
  const { scheme } = useTheme();
  return (
    <View
      role="radiogroup"
      aria-label={t("settings.accent")}
      className="-mx-1 flex-row justify-between"
    >
      {SETTING_OPTIONS.accent.map((accent) => (
        <Touchable
          key={accent}
          role="radio"
          aria-checked={accent === value}
          label={t(`accents.${accent}`)}
          onPress={() => onChange(accent)}
          className="h-11 w-11 p-1 active:opacity-60"
        >
          <View
            className="flex-1 items-center justify-center rounded-full"
            style={{ backgroundColor: getPalette(scheme, accent).accent }}
          >
            {accent === value && <Icon name="check" size={20} color="on-accent" />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}
