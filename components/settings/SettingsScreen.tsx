import Constants from "expo-constants";
import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { useStore } from "zustand";

import { Screen, ScreenTitle } from "@/components/shell/Screen";
import { Snackbar } from "@/components/shell/Snackbar";
import { AppText } from "@/components/ui/AppText";
import { IconTile } from "@/components/ui/IconTile";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { Toggle } from "@/components/ui/Toggle";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { SETTING_OPTIONS } from "@/lib/settings/settings";
import { useAppState } from "@/lib/state/contexts";
import { updateSettings } from "@/lib/state/settingsActions";
import { useTheme } from "@/lib/theme/ThemeContext";

import { AccentPicker } from "./AccentPicker";
import { LanguageAndNumbersSection } from "./LanguageAndNumbersSection";
import { SettingRow, SettingsSection } from "./SettingRows";

export function SettingsScreen(): ReactElement {
  const app = useAppState();
  const { t } = useLocalization();
  const { hasLargeText } = useTheme();
  const settings = useStore(app.settings);

  return (
    <Screen>
      <ScrollView showsVerticalScrollIndicator={false} contentContainerClassName="pb-4">
        <View className="-mb-2">
          <ScreenTitle title={t("tabs.settings")} />
        </View>
        <SettingsSection label={t("settings.appearance")}>
          <SegmentedControl
            label={t("settings.appearance")}
            segments={SETTING_OPTIONS.theme.map((value) => ({
              value,
              text: t(`settings.${value}`),
            }))}
            value={settings.theme}
            onChange={(theme) => updateSettings(app, { theme })}
          />
          <SettingRow label={t("settings.accent")}>
            <AppText color="content-subtle">{t(`accents.${settings.accent}`)}</AppText>
          </SettingRow>
          <AccentPicker
            value={settings.accent}
            onChange={(accent) => updateSettings(app, { accent })}
          />
        </SettingsSection>
        <LanguageAndNumbersSection />
        <SettingsSection label={t("tabs.calculator")}>
          <SettingRow label={t("settings.defaultAngle")}>
            <View className="w-36">
              <SegmentedControl
                label={t("settings.defaultAngle")}
                segments={SETTING_OPTIONS.defaultAngle.map((value) => ({
                  value,
                  text: value.toUpperCase(),
                  label: t(`angle.${value}`),
                }))}
                value={settings.defaultAngle}
                onChange={(defaultAngle) => updateSettings(app, { defaultAngle })}
              />
            </View>
          </SettingRow>
          <SettingRow label={t("settings.haptics")}>
            <Toggle
              label={t("settings.haptics")}
              value={settings.haptics}
              onChange={(haptics) => updateSettings(app, { haptics })}
            />
          </SettingRow>
        </SettingsSection>
        <SettingsSection label={t("settings.privacy")}>
          <View className={`gap-3 py-2 ${hasLargeText ? "" : "flex-row items-center"}`}>
            <IconTile icon="shield-check-outline" />
            <AppText variant="note" color="content-subtle">
              {t("settings.privacyStatement")}
            </AppText>
          </View>
        </SettingsSection>
        <AppText variant="note" color="content-subtle" align="center" style={{ marginTop: 16 }}>
          {`Tallyroll · ${t("settings.version", { version: Constants.expoConfig?.version ?? "" })}`}
        </AppText>
      </ScrollView>
      <Snackbar edge="bottom" />
    </Screen>
  );
}
