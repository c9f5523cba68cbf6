import { type ReactElement, useState } from "react";
import { View } from "react-native";

import { FormSheet } from "@/components/modals/FormSheet";
import { AppText } from "@/components/ui/AppText";
import { NumberText } from "@/components/ui/NumberText";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { evaluateExpression } from "@/lib/calculator/evaluateExpression";
import { describeError } from "@/lib/i18n/describeError";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { formatResult } from "@/lib/numbers/formatResult";
import { parsePositiveNumber } from "@/lib/numbers/parsePositiveNumber";
import { useAppState } from "@/lib/state/contexts";
import { appendLines } from "@/lib/state/itemActions";
import { createPercentageExpression } from "@/lib/tape/createPercentageExpression";
import type { TotaledTape } from "@/lib/tape/totaledTape";
import { type Amount, getCountedAmount, getGrandTotal, updateTotals } from "@/lib/tape/totals";
import type { TapeLine } from "@/lib/tape/types";

const PERCENTAGE_KINDS = ["tax", "tip", "discount"] as const;
type PercentageKind = (typeof PERCENTAGE_KINDS)[number];

type PercentageLineResult =
  { ok: true; line: Omit<TapeLine, "createdAt"> } | { ok: false; message: string };

function AmountRow({ label, amount }: { label: string; amount: Amount }): ReactElement {
  const { formatAmount } = useLocalization();
  return (
    <View accessible className="flex-row flex-wrap items-center justify-between gap-x-3">
      <AppText color="content-subtle">{label}</AppText>
      <NumberText variant="label">{formatAmount(amount)}</NumberText>
    </View>
  );
}

/** Adds or subtracts a percentage of the total as a labeled line. */
export function PercentageSheet({ tape }: { tape: TotaledTape }): ReactElement {
  const app = useAppState();
  const { t, display } = useLocalization();
  const [kind, setKind] = useState<PercentageKind>("tax");
  const { numberLocale } = display;
  const { angleUnit, roundsToCents } = tape.session;

  function createPercentageLine(text: string): PercentageLineResult {
    // The field is a percentage already, so a typed percent sign must not divide it again.
    const parsed = parsePositiveNumber(text.replace(/[%٪％]/g, ""), numberLocale);
    if (!parsed.ok) return { ok: false, message: describeError(t, parsed) };
    const sign = kind === "discount" ? -1 : 1;
    const expression = createPercentageExpression(getGrandTotal(tape.totals), parsed.value, sign);
    const evaluation = evaluateExpression(expression, angleUnit);
    if (!evaluation.ok) return { ok: false, message: describeError(t, evaluation) };
    const percentage = formatResult(parsed.value, {
      numberLocale,
      precision: "auto",
      minFractionDigits: 0,
    });
    const note = t("percentage.note", { label: t(`percentage.${kind}`), percentage });
    return {
      ok: true,
      line: { expression, result: evaluation.value, note, excluded: false, angleUnit },
    };
  }

  function addLine(text: string): string | null {
    const outcome = createPercentageLine(text);
    if (!outcome.ok) return outcome.message;
    const isAdded = appendLines(app, "add", [{ ...outcome.line, createdAt: app.getTimestamp() }]);
    return isAdded ? null : t("pasteErrors.tapeFull");
  }

  function renderPreview(text: string): ReactElement {
    const outcome = createPercentageLine(text);
    const inserted = outcome.ok ? [outcome.line] : [];
    const totals = updateTotals(tape.totals, { removed: [], inserted }, roundsToCents);
    const amount = outcome.ok
      ? getCountedAmount(outcome.line, roundsToCents)
      : { value: "0", minFractionDigits: 0 };
    return (
      <View className="gap-1 pt-1">
        <AmountRow label={t(`percentage.${kind}`)} amount={amount} />
        <AmountRow label={t("percentage.newTotal")} amount={getGrandTotal(totals)} />
      </View>
    );
  }

  return (
    <FormSheet
      header={t("percentage.title")}
      label={t("percentage.label")}
      initialText=""
      inputProps={{ keyboardType: "decimal-pad", placeholder: "10" }}
      submitLabel={t("percentage.add")}
      onSubmit={addLine}
      renderBelowField={renderPreview}
    >
      <SegmentedControl
        label={t("percentage.kind")}
        segments={PERCENTAGE_KINDS.map((value) => ({ value, text: t(`percentage.${value}`) }))}
        value={kind}
        onChange={setKind}
      />
    </FormSheet>
  );
}
