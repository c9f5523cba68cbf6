import type { ReactElement } from "react";
import { View } from "react-native";

import { ModalHeading } from "@/components/modals/ModalTitle";
import { AppText } from "@/components/ui/AppText";
import { NumberText } from "@/components/ui/NumberText";
import { formatExpression } from "@/lib/calculator/display/formatExpression";
import { useScreenLayout } from "@/lib/hooks/useScreenLayout";
import { describeCalculation } from "@/lib/i18n/describeLine";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import type { TapeLine } from "@/lib/tape/types";

import { LineResult } from "./LineContent";

/** The header of a sheet about one line. */
export function ItemHeader({ title, line }: { title: string; line: TapeLine }): ReactElement {
  const localization = useLocalization();
  const { sheetContentWidth } = useScreenLayout();
  return (
    <ModalHeading label={`${title}, ${describeCalculation(localization, line)}`}>
      <View className="flex-row flex-wrap items-center justify-end gap-x-3 pb-3 pt-2">
        <View className="grow basis-32">
          <AppText variant="title" maxScale={1.3} numberOfLines={2}>
            {title}
          </AppText>
          <NumberText variant="note" color="content-subtle" maxScale={1.3} numberOfLines={1}>
            {formatExpression(line.expression, localization.display.numberLocale)}
          </NumberText>
        </View>
        <LineResult line={line} width={sheetContentWidth} />
      </View>
    </ModalHeading>
  );
}
