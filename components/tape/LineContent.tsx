import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { NumberText } from "@/components/ui/NumberText";
import { formatExpression } from "@/lib/calculator/display/formatExpression";
import { hasTrigonometry } from "@/lib/calculator/display/hasTrigonometry";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { getLineAmount, getRoundingEffect } from "@/lib/tape/totals";
import type { TapeLine } from "@/lib/tape/types";
import { useTheme } from "@/lib/theme/ThemeContext";
import { TEXT_VARIANTS, estimateTextWidth } from "@/lib/theme/typography";

const LINE_NUMBER_WIDTH = 42;
const END_PADDING = 16;
const EQUALS_WIDTH = 16;
/** The result moves to its own line rather than leave the text less than this. */
const MIN_TEXT_WIDTH = 72;
/** Longer text takes the full width, with the result below it. */
const MAX_LINES_BESIDE_RESULT = 2;

interface LineResultProps {
  line: TapeLine;
  /** The width that the result may take. */
  width: number;
}

export function LineResult({ line, width }: LineResultProps): ReactElement {
  const { formatAmount } = useLocalization();
  return (
    <View className="flex-row items-center gap-1" style={{ direction: "ltr" }}>
      <AppText color="content-subtle" maxScale={1.2} style={{ flexShrink: 0 }}>
        =
      </AppText>
      <NumberText
        variant={line.excluded ? "excludedResult" : "result"}
        color={line.excluded ? "content-subtle" : "content"}
        isStruck={line.excluded}
        fitWidth={width - EQUALS_WIDTH}
      >
        {formatAmount(getLineAmount(line))}
      </NumberText>
    </View>
  );
}

export function LineNumber({ lineNumber }: { lineNumber: number }): ReactElement {
  return (
    <View style={{ width: LINE_NUMBER_WIDTH }} className="px-1.5">
      <NumberText variant="lineNumber" color="content-subtle" align="center" fitWidth={30}>
        {String(lineNumber)}
      </NumberText>
    </View>
  );
}

interface LineContentProps {
  line: TapeLine;
  lineNumber: number;
  roundsToCents: boolean;
  width: number;
}

/** A line as the tape draws it: number, expression, note and result. */
export function LineContent({
  line,
  lineNumber,
  roundsToCents,
  width,
}: LineContentProps): ReactElement {
  const { t, display, formatInlineAmount } = useLocalization();
  const { fontScale } = useTheme();
  const roundedAmount = getRoundingEffect(line, roundsToCents);
  const bodyWidth = width - LINE_NUMBER_WIDTH - END_PADDING;
  const expressionText = formatExpression(line.expression, display.numberLocale);
  const unwrappedWidth = Math.max(
    estimateTextWidth(expressionText) * TEXT_VARIANTS.body.fontSize,
    estimateTextWidth(line.note ?? "") * TEXT_VARIANTS.note.fontSize,
  );
  const textWidth = Math.max(MIN_TEXT_WIDTH, unwrappedWidth / MAX_LINES_BESIDE_RESULT) * fontScale;
  return (
    <View className="min-h-12 flex-row items-center py-1 pe-4">
      <LineNumber lineNumber={lineNumber} />
      <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
        <View className="grow" style={{ flexBasis: Math.min(textWidth, bodyWidth) }}>
          <View className="flex-row flex-wrap items-center gap-x-2">
            <NumberText
              color={line.excluded ? "content-subtle" : "content"}
              isStruck={line.excluded}
              style={{ maxWidth: "100%" }}
            >
              {expressionText}
            </NumberText>
            {hasTrigonometry(line.expression) && <Badge label={line.angleUnit.toUpperCase()} />}
          </View>
          {line.note !== null && (
            <AppText variant="note" color="content-subtle">
              {line.note}
            </AppText>
          )}
        </View>
        <View className="max-w-full items-end">
          <LineResult line={line} width={bodyWidth} />
          {roundedAmount && (
            <AppText variant="lineNumber" color="content-subtle">
              {t("item.countsAs", { amount: formatInlineAmount(roundedAmount) })}
            </AppText>
          )}
        </View>
      </View>
    </View>
  );
}
