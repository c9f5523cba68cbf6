import type { ReactElement } from "react";

import { FormSheet } from "@/components/modals/FormSheet";
import { useModal } from "@/components/modals/ModalContext";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { describeError } from "@/lib/i18n/describeError";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { formatPlainResult } from "@/lib/numbers/formatResult";
import { parsePositiveNumber } from "@/lib/numbers/parsePositiveNumber";
import { useAppState } from "@/lib/state/contexts";
import { setBudget } from "@/lib/state/sessionActions";
import { getBudgetAmount } from "@/lib/tape/budget";

export function BudgetSheet({ budget }: { budget: string | null }): ReactElement {
  const app = useAppState();
  const { t, display } = useLocalization();
  const { closeModal } = useModal();
  const { numberLocale } = display;
  const initialText =
    budget === null
      ? ""
      : formatPlainResult(budget, {
          numberLocale,
          precision: "auto",
          minFractionDigits: getBudgetAmount(budget).minFractionDigits,
        });

  function saveBudget(text: string): string | null {
    const parsed = parsePositiveNumber(text, numberLocale);
    if (!parsed.ok) return describeError(t, parsed);
    setBudget(app, parsed.value);
    return null;
  }

  function removeBudget(): void {
    setBudget(app, null);
    closeModal();
  }

  return (
    <FormSheet
      header={t("budget.title")}
      label={t("budget.label")}
      initialText={initialText}
      inputProps={{ keyboardType: "decimal-pad", selectTextOnFocus: true }}
      submitLabel={t("common.save")}
      onSubmit={saveBudget}
      renderBelowField={() =>
        budget !== null && (
          <Button variant="dangerTinted" label={t("budget.remove")} onPress={removeBudget} />
        )
      }
    >
      <AppText color="content-subtle">{t("budget.message")}</AppText>
    </FormSheet>
  );
}
