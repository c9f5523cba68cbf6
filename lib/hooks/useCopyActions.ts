import { setStringAsync } from "expo-clipboard";

import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { formatPlainResult } from "@/lib/numbers/formatResult";
import { useAppState } from "@/lib/state/contexts";
import { showSnackbar } from "@/lib/state/snackbar";
import type { Amount } from "@/lib/tape/totals";
import type { TapeLine } from "@/lib/tape/types";
import { formatTable } from "@/lib/transfer/formatTable";

interface CopyActions {
  copyText(text: string): Promise<void>;
  copyAmount(amount: Amount): Promise<void>;
  copyTable(lines: readonly TapeLine[]): Promise<void>;
}

/** Each action writes to the clipboard and reports the outcome in a snackbar. */
export function useCopyActions(): CopyActions {
  const app = useAppState();
  const { t, display } = useLocalization();

  async function writeClipboard(text: string, type: "copied" | "tableCopied"): Promise<void> {
    const isCopied = await setStringAsync(text).catch(() => false);
    showSnackbar(app, { type: isCopied ? type : "copyFailed" });
  }

  return {
    copyText: (text) => writeClipboard(text, "copied"),
    copyAmount: ({ value, minFractionDigits }) =>
      writeClipboard(formatPlainResult(value, { ...display, minFractionDigits }), "copied"),
    copyTable: (lines) => {
      const columnLabels = {
        note: t("table.note"),
        expression: t("table.expression"),
        result: t("table.result"),
        excluded: t("table.excluded"),
        angleUnit: t("table.angleUnit"),
        date: t("table.date"),
      };
      const table = formatTable(lines, { numberLocale: display.numberLocale, columnLabels });
      return writeClipboard(table, "tableCopied");
    },
  };
}
