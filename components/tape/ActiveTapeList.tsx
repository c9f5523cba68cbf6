import { type ReactElement, useEffect, useRef, useState } from "react";
import { FlatList, View } from "react-native";
import { useStore } from "zustand";

import { StatusMessage } from "@/components/ui/StatusMessage";
import { useScreenLayout } from "@/lib/hooks/useScreenLayout";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import type { TapeItem } from "@/lib/tape/types";

import { ActiveTapeRow } from "./ActiveTapeRow";
import { renderDayHeading } from "./renderDayHeading";

/** In viewport heights. Every change renders the mounted cells, so few are mounted at rest. */
const RESTING_WINDOW_SIZE = 3;
const SCROLLING_WINDOW_SIZE = 9;

/** The live tape. It is inverted, so the newest row is at offset 0 however long the tape is. */
export function ActiveTapeList(): ReactElement {
  const app = useAppState();
  const { t } = useLocalization();
  const { tapeWidth, isCompact } = useScreenLayout();
  const items = useStore(app.tape, (tape) => tape.items);
  const dayTotals = useStore(app.tape, (tape) => tape.dayTotals);
  const roundsToCents = useStore(app.tape, (tape) => tape.session.roundsToCents);
  const isScientific = useStore(app.settings, ({ keypadMode }) => keypadMode === "scientific");
  const listRef = useRef<FlatList<TapeItem>>(null);
  const newestItemId = items.at(-1)?.id;
  // Scrolling widens the window until a new newest item brings the list back to rest.
  const [newestItemIdAtScroll, setNewestItemIdAtScroll] = useState<string>();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [newestItemId]);

  if (items.length === 0) {
    const showsIcon = !isCompact && !isScientific;
    return (
      <StatusMessage
        icon={showsIcon ? "receipt-text-outline" : undefined}
        message={t("tape.hint")}
      />
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="tape"
      inverted
      data={items.slice().reverse()}
      keyExtractor={(item) => item.id}
      initialNumToRender={10}
      windowSize={
        newestItemIdAtScroll === newestItemId ? SCROLLING_WINDOW_SIZE : RESTING_WINDOW_SIZE
      }
      onScrollBeginDrag={() => setNewestItemIdAtScroll(newestItemId)}
      renderItem={({ item, index: invertedIndex }) => {
        const index = items.length - 1 - invertedIndex;
        return (
          <View>
            {renderDayHeading({ items, dayTotals }, index, tapeWidth)}
            <ActiveTapeRow
              item={item}
              lineNumber={index + 1}
              roundsToCents={roundsToCents}
              width={tapeWidth}
            />
          </View>
        );
      }}
    />
  );
}
