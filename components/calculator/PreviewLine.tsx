import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { AppText, useTextScale } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { NumberText } from "@/components/ui/NumberText";
import { Touchable } from "@/components/ui/Touchable";
import { hasTrigonometry } from "@/lib/calculator/display/hasTrigonometry";
import { getInputExpression } from "@/lib/calculator/input/getInputExpression";
import { lacksLeftOperand } from "@/lib/calculator/input/inspectInput";
import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import { useInputAngleUnit } from "@/lib/hooks/useInputAngleUnit";
import { describeError } from "@/lib/i18n/describeError";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { reuseResult } from "@/lib/state/inputActions";
import { previewInput } from "@/lib/tape/previewInput";
import { getLineAmount } from "@/lib/tape/totals";
import type { TapeItem } from "@/lib/tape/types";

const MAX_SCALE = 1.4;
const LINE_HEIGHT = 20;

function UseResultButton({ item }: { item: TapeItem }): ReactElement {
  const app = useAppState();
  const { t, formatInlineAmount } = useLocalization();
  const label = t("input.useResult", { result: formatInlineAmount(getLineAmount(item)) });
  return (
    <Touchable
      label={label}
      hitSlop={{ top: 24, left: 12, right: 12 }}
      onPress={() => reuseResult(app, item, "prependResult")}
      className="shrink rounded-full bg-accent-tint px-2.5 py-px active:opacity-60"
    >
      <AppText variant="smallLabel" color="accent-text" maxScale={MAX_SCALE}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** The line under the input: its live result, a budget warning, an error or "Use 12". */
export function PreviewLine({ width }: { width: number }): ReactElement {
  const app = useAppState();
  const { t, formatAmount, formatInlineAmount } = useLocalization();
  const { input, error, edit } = useStore(app.inputLine);
  const tape = useStore(app.tape);
  const angleUnit = useInputAngleUnit();
  const minHeight = LINE_HEIGHT * useTextScale("note", MAX_SCALE);
  const expression = getInputExpression(input);
  const preview = error ? null : previewInput(tape, expression, angleUnit, edit?.itemId);
  const latestItem = tape.items.at(-1);
  const errorText = error && describeError(t, error);
  const warningText =
    preview?.budgetExcess &&
    t("budget.warning", { amount: formatInlineAmount(preview.budgetExcess) });
  const alertText = errorText ?? warningText ?? null;
  useAnnouncement(alertText);

  return (
    <View
      testID="preview"
      className="flex-row flex-wrap items-center justify-end gap-x-2 px-4"
      style={{ minHeight, direction: "ltr" }}
    >
      {alertText && (
        <AppText role="alert" variant="note" color="danger" align="end" maxScale={MAX_SCALE}>
          {alertText}
        </AppText>
      )}
      {latestItem && lacksLeftOperand(input) && <UseResultButton item={latestItem} />}
      {preview && hasTrigonometry(expression) && <Badge label={angleUnit.toUpperCase()} />}
      {preview && (
        <NumberText
          variant="note"
          color="content-subtle"
          maxScale={MAX_SCALE}
          fitWidth={width - 32}
        >
          {`= ${formatAmount(preview.result)}`}
        </NumberText>
      )}
    </View>
  );
}
