import type { TotaledTape } from "@/lib/tape/totaledTape";
import { formatReceipt } from "@/lib/transfer/formatReceipt";

import type { Localization } from "./createLocalization";

export function formatLocalizedReceipt(localization: Localization, tape: TotaledTape): string {
  const { t, display, formatDate, formatItemCounts, formatTitle } = localization;
  const { session, totals } = tape;
  return formatReceipt(tape, {
    display,
    title: formatTitle(session.title),
    dateText: formatDate(new Date(session.updatedAt), "fullDate"),
    labels: {
      total: t("tape.total"),
      excluded: t("item.excluded"),
      counts: formatItemCounts(totals),
      footnotes: session.roundsToCents ? [t("share.roundedFootnote")] : [],
    },
  });
}
