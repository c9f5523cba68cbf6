import type { ComponentProps, ReactElement } from "react";
import { Platform, TextInput } from "react-native";

import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useTheme } from "@/lib/theme/ThemeContext";
import { TEXT_VARIANTS } from "@/lib/theme/typography";

import { useTextScale } from "./AppText";

/** A bare text input in the app's type. Its container draws the background. */
export function TextField({
  label,
  ...inputProps
}: ComponentProps<typeof TextInput> & { label: string }): ReactElement {
  const { colors, scheme } = useTheme();
  const { direction } = useLocalization();
  const scale = useTextScale("option", 1.5);
  const { fontFamily, fontSize } = TEXT_VARIANTS.option;
  return (
    <TextInput
      aria-label={label}
      allowFontScaling={false}
      keyboardAppearance={scheme}
      placeholderTextColor={colors["content-subtle"]}
      // Android draws the selection opaque. iOS makes it translucent and uses it for the cursor.
      selectionColor={Platform.OS === "android" ? `${colors.accent}55` : colors.accent}
      cursorColor={colors.accent}
      selectionHandleColor={colors.accent}
      className="min-h-12 min-w-0 flex-1 py-3 web:outline-none"
      style={{
        fontFamily,
        fontSize: fontSize * scale,
        color: colors.content,
        textAlign: direction === "rtl" ? "right" : "left",
      }}
      {...inputProps}
    />
  );
}
