import type { ReactElement } from "react";
import { useStore } from "zustand";

import { useModal } from "@/components/modals/ModalContext";
import { NumberText } from "@/components/ui/NumberText";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { formatResult } from "@/lib/numbers/formatResult";
import type { Precision } from "@/lib/numbers/types";
import { LANGUAGE_NAMES } from "@/lib/settings/languages";
import { SETTING_OPTIONS, type Settings } from "@/lib/settings/settings";
import { useAppState } from "@/lib/state/contexts";
import { updateSettings } from "@/lib/state/settingsActions";

import { OptionSheet } from "./OptionSheet";
import { LinkRow, SettingRow, SettingsSection } from "./SettingRows";

const FORMAT_SAMPLE = "1234567.89";
const PRECISION_SAMPLE = "3.14159265358979";

export function LanguageAndNumbersSection(): ReactElement {
  const app = useAppState();
  const { t, display, systemLanguage } = useLocalization();
  const { showModal } = useModal();
  const settings = useStore(app.settings);

  const getLanguageLabel = (language: Settings["language"]): string =>
    language === "system"
      ? t("settings.systemLanguage", { language: LANGUAGE_NAMES[systemLanguage] })
      : LANGUAGE_NAMES[language];
  const getPrecisionLabel = (precision: Precision): string =>
    precision === "auto" ? t("settings.auto") : String(precision);
  const formatSample = (value: string, precision: Precision): string =>
    formatResult(value, { ...display, precision, minFractionDigits: 0 });

  function showLanguages(): void {
    showModal(
      <OptionSheet
        title={t("settings.language")}
        options={SETTING_OPTIONS.language.map((value) => ({
          value,
          label: getLanguageLabel(value),
        }))}
        value={settings.language}
        onChange={(language) => updateSettings(app, { language })}
      />,
    );
  }

  function showPrecisions(): void {
    showModal(
      <OptionSheet
        title={t("settings.precision")}
        options={SETTING_OPTIONS.precision.map((value) => ({
          value,
          label: getPrecisionLabel(value),
          sample: formatSample(PRECISION_SAMPLE, value),
        }))}
        value={settings.precision}
        onChange={(precision) => updateSettings(app, { precision })}
      />,
    );
  }

  return (
    <SettingsSection label={t("settings.languageAndNumbers")}>
      <LinkRow
        label={t("settings.language")}
        value={getLanguageLabel(settings.language)}
        onPress={showLanguages}
      />
      <SettingRow label={t("settings.numberFormat")}>
        <NumberText color="content-subtle">{formatSample(FORMAT_SAMPLE, "auto")}</NumberText>
      </SettingRow>
      <SegmentedControl
        label={t("settings.numberFormat")}
        segments={[
          { value: "auto", text: t("settings.followLanguage") },
          { value: "comma", text: "1.234,5", label: t("settings.decimalComma") },
          { value: "point", text: "1,234.5", label: t("settings.decimalPoint") },
        ]}
        value={settings.numberFormat}
        onChange={(numberFormat) => updateSettings(app, { numberFormat })}
      />
      <LinkRow
        label={t("settings.precision")}
        value={getPrecisionLabel(settings.precision)}
        sample={formatSample(PRECISION_SAMPLE, settings.precision)}
        onPress={showPrecisions}
      />
    </SettingsSection>
  );
}
