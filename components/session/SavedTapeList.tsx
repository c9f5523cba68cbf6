import { type ReactElement, memo, useRef, useState } from "react";
import { FlatList, View } from "react-native";

import { useModal } from "@/components/modals/ModalContext";
import type { TapeRowProps } from "@/components/tape/ActiveTapeRow";
import { DashedRule } from "@/components/tape/DashedRule";
import { ItemMenu } from "@/components/tape/ItemMenu";
import { LineContent } from "@/components/tape/LineContent";
import { renderDayHeading } from "@/components/tape/renderDayHeading";
import { SerratedEdge } from "@/components/tape/SerratedEdge";
import { useCopyResultAction } from "@/components/tape/useItemActions";
import { AppText } from "@/components/ui/AppText";
import { Button } from "@/components/ui/Button";
import { Touchable } from "@/components/ui/Touchable";
import { describeLine } from "@/lib/i18n/describeLine";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import type { TotaledTape } from "@/lib/tape/totaledTape";
import type { TapeItem } from "@/lib/tape/types";

/**
 * Rows differ in height, so the list can scroll only to a mounted one. It therefore starts at
 * most this many rows above a search match, with a button for the earlier ones.
 */
const MAX_ROWS_ABOVE_MATCH = 40;
const VISIBLE_ROW_COUNT = 20;
/** The distance from the top of the list at which a match is shown. */
const MATCH_OFFSET = 96;

const SavedTapeRow = memo(function SavedTapeRow({
  item,
  lineNumber,
  roundsToCents,
  width,
  isMatch,
}: TapeRowProps & { isMatch: boolean }): ReactElement {
  const localization = useLocalization();
  const { showModal } = useModal();
  const actions = [useCopyResultAction(item)];
  const showMenu = (): void =>
    showModal(<ItemMenu item={item} lineNumber={lineNumber} actions={actions} />);
  return (
    <Touchable
      label={describeLine(localization, item, lineNumber, roundsToCents)}
      aria-selected={isMatch}
      actions={actions}
      onPress={showMenu}
      onLongPress={showMenu}
      className={`active:bg-control ${isMatch ? "bg-accent-tint" : "bg-card"}`}
    >
      <DashedRule />
      <LineContent
        line={item}
        lineNumber={lineNumber}
        roundsToCents={roundsToCents}
        width={width}
      />
    </Touchable>
  );
});

/** The date of a one-day tape. A longer one has day headings instead. */
function TapeDate({ tape }: { tape: TotaledTape }): ReactElement | null {
  const { t, formatDate } = useLocalization();
  const [firstItem] = tape.items;
  if (tape.dayTotals.size > 1) return null;
  return (
    <View className="bg-card px-4 py-3">
      <AppText variant="note" color="content-subtle" align="center">
        {firstItem ? formatDate(new Date(firstItem.createdAt), "fullDate") : t("session.empty")}
      </AppText>
    </View>
  );
}

interface SavedTapeListProps {
  tape: TotaledTape;
  matchedItemId?: string;
  width: number;
}

export function SavedTapeList({ tape, matchedItemId, width }: SavedTapeListProps): ReactElement {
  const { t } = useLocalization();
  const { session, items } = tape;
  const matchIndex = items.findIndex(({ id }) => id === matchedItemId);
  const [startIndex, setStartIndex] = useState(Math.max(0, matchIndex - MAX_ROWS_ABOVE_MATCH));
  const listRef = useRef<FlatList<TapeItem>>(null);
  const isScrollPendingRef = useRef(matchIndex > 0);

  function scrollToMatch(): void {
    if (!isScrollPendingRef.current) return;
    isScrollPendingRef.current = false;
    const index = matchIndex - startIndex;
    listRef.current?.scrollToIndex({ index, viewOffset: MATCH_OFFSET, animated: false });
  }

  const header =
    startIndex > 0 ? (
      <View className="bg-card px-4 py-3">
        <Button variant="tinted" label={t("tape.showEarlier")} onPress={() => setStartIndex(0)} />
      </View>
    ) : (
      <TapeDate tape={tape} />
    );

  return (
    <FlatList
      ref={listRef}
      testID="saved-tape"
      data={items.slice(startIndex)}
      keyExtractor={(item) => item.id}
      initialNumToRender={Math.min(matchIndex, MAX_ROWS_ABOVE_MATCH) + VISIBLE_ROW_COUNT}
      windowSize={5}
      ListHeaderComponent={header}
      ListFooterComponent={
        <View className="pb-3">
          <View className="h-2 bg-card" />
          <SerratedEdge width={width} />
        </View>
      }
      onContentSizeChange={scrollToMatch}
      onScrollToIndexFailed={() => {
        // The matched row is mounted but not measured yet.
        isScrollPendingRef.current = true;
        requestAnimationFrame(scrollToMatch);
      }}
      renderItem={({ item, index: offset }) => (
        <View className="bg-card">
          {renderDayHeading(tape, startIndex + offset, width)}
          <SavedTapeRow
            item={item}
            lineNumber={startIndex + offset + 1}
            roundsToCents={session.roundsToCents}
            width={width}
            isMatch={item.id === matchedItemId}
          />
        </View>
      )}
    />
  );
}
