import { type ReactElement, useRef } from "react";
import { FlatList, View } from "react-native";
import { useStore } from "zustand";

import { useModal } from "@/components/modals/ModalContext";
import { Sheet } from "@/components/modals/Sheet";
import { DashedRule } from "@/components/tape/DashedRule";
import { LineContent, LineNumber } from "@/components/tape/LineContent";
import { AppText } from "@/components/ui/AppText";
import { Button, ButtonRow } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { NumberText } from "@/components/ui/NumberText";
import { Overline } from "@/components/ui/Overline";
import { useScreenLayout } from "@/lib/hooks/useScreenLayout";
import { describeError } from "@/lib/i18n/describeError";
import { describeLine } from "@/lib/i18n/describeLine";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { appendPastedLines } from "@/lib/state/itemActions";
import { truncateCodePoints } from "@/lib/tape/text";
import { computeTotals, getGrandTotal } from "@/lib/tape/totals";
import type { PastedRow } from "@/lib/transfer/types";

const SKIP_REASON_KEYS = {
  header: "paste.header",
  title: "paste.titleLine",
  total: "paste.totalLine",
  payment: "paste.paymentLine",
} as const;
const MAX_SOURCE_LENGTH = 200;

function OmittedRow({ row }: { row: Exclude<PastedRow, { kind: "item" }> }): ReactElement {
  const { t } = useLocalization();
  const isInvalid = row.kind === "invalid";
  const color = isInvalid ? "danger" : "content-subtle";
  const reason = isInvalid ? describeError(t, row) : t(SKIP_REASON_KEYS[row.reason]);
  const sourceText = truncateCodePoints(row.sourceText, MAX_SOURCE_LENGTH).replace(/\s+/g, " ");
  return (
    <View
      accessible
      aria-label={`${t("item.line", { lineNumber: row.lineNumber })}, ${sourceText}, ${reason}`}
      className={`min-h-12 flex-row items-center py-1 pe-4 ${isInvalid ? "bg-danger-tint" : ""}`}
    >
      <LineNumber lineNumber={row.lineNumber} />
      <View className="flex-1 pe-2">
        <AppText color={isInvalid ? "content" : "content-subtle"} numberOfLines={2}>
          {sourceText}
        </AppText>
        <AppText variant="note" color={color}>
          {reason}
        </AppText>
      </View>
      <Icon
        name={isInvalid ? "alert-circle-outline" : "minus-circle-outline"}
        size={20}
        color={color}
      />
    </View>
  );
}

/** Shows what each pasted line becomes. Nothing is added until the user confirms. */
export function ListPreviewSheet({ rows }: { rows: readonly PastedRow[] }): ReactElement {
  const app = useAppState();
  const localization = useLocalization();
  const { t, formatAmount } = localization;
  const { closeModal } = useModal();
  const { sheetWidth, sheetContentWidth } = useScreenLayout();
  const roundsToCents = useStore(app.tape, ({ session }) => session.roundsToCents);
  const isAddedRef = useRef(false);
  const lines = rows.flatMap((row) => (row.kind === "item" ? [row.line] : []));
  const invalidCount = rows.filter((row) => row.kind === "invalid").length;

  function addLines(): void {
    if (!isAddedRef.current) appendPastedLines(app, lines);
    isAddedRef.current = true;
    closeModal();
  }

  const footer = (
    <>
      <View accessible className="flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="max-w-full grow">
          <Overline maxScale={1.3}>{t("tape.total")}</Overline>
          {invalidCount > 0 && (
            <AppText variant="note" color="danger" maxScale={1.3}>
              {t("paste.invalidCount", { count: invalidCount })}
            </AppText>
          )}
        </View>
        <NumberText variant="statistic" fitWidth={sheetContentWidth}>
          {formatAmount(getGrandTotal(computeTotals(lines, roundsToCents)))}
        </NumberText>
      </View>
      <ButtonRow>
        <Button variant="secondary" label={t("common.cancel")} onPress={closeModal} />
        <Button
          label={t("paste.addItems", { count: lines.length })}
          disabled={lines.length === 0}
          onPress={addLines}
        />
      </ButtonRow>
    </>
  );

  return (
    <Sheet isList header={t("paste.previewTitle")} footer={footer}>
      <DashedRule />
      <FlatList
        data={rows}
        windowSize={5}
        ItemSeparatorComponent={DashedRule}
        renderItem={({ item: row }) =>
          row.kind === "item" ? (
            <View
              accessible
              aria-label={describeLine(localization, row.line, row.lineNumber, roundsToCents)}
            >
              <LineContent
                line={row.line}
                lineNumber={row.lineNumber}
                roundsToCents={roundsToCents}
                width={sheetWidth}
              />
            </View>
          ) : (
            <OmittedRow row={row} />
          )
        }
      />
      <DashedRule />
    </Sheet>
  );
}
