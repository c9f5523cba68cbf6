import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText } from "@/components/ui/AppText";
import type { InputKey } from "@/lib/calculator/input/types";
import { useScreenLayout } from "@/lib/hooks/useScreenLayout";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { KEY_GAP } from "@/lib/theme/layout";

import { CharacterKey } from "./CharacterKey";
import { ControlStrip } from "./ControlStrip";
import { Key } from "./Key";
import { KeyRow } from "./KeyRow";
import { ScientificKeys } from "./ScientificKeys";
import { useSubmitInput } from "./useSubmitInput";

const BASIC_ROWS: readonly (readonly (InputKey | "equals")[])[] = [
  ["7", "8", "9", "divide", "backspace"],
  ["4", "5", "6", "multiply", "clear"],
  ["1", "2", "3", "minus", "percent"],
  ["negate", "0", "decimalSeparator", "plus", "equals"],
];

function EqualsKey(): ReactElement {
  const { t } = useLocalization();
  const submitInput = useSubmitInput();
  return (
    <Key label={t("keys.equals")} tone="primary" onActivate={submitInput}>
      <AppText variant="key" color="on-accent">
        =
      </AppText>
    </Key>
  );
}

/** The keypad is left-to-right in every language. */
export function Keypad(): ReactElement {
  const keypadMode = useStore(useAppState().settings, (settings) => settings.keypadMode);
  const { keypadWidth, keyHeights, hasPagedScientificKeys } = useScreenLayout();
  const isScientific = keypadMode === "scientific";
  const width = keypadWidth + KEY_GAP;
  return (
    <View style={{ direction: "ltr", width, marginHorizontal: -KEY_GAP / 2, flexShrink: 1 }}>
      <ControlStrip isScientific={isScientific} />
      {isScientific && <ScientificKeys isPaged={hasPagedScientificKeys} width={width} />}
      {BASIC_ROWS.map((row) => (
        <KeyRow key={row[0]} keyHeight={keyHeights[keypadMode]}>
          {row.map((name) =>
            name === "equals" ? (
              <EqualsKey key={name} />
            ) : (
              <CharacterKey key={name} inputKey={name} />
            ),
          )}
        </KeyRow>
      ))}
    </View>
  );
}
