import { type ReactElement, useEffect, useRef, useState } from "react";
import { ScrollView, type ScrollViewInstance, View } from "react-native";
import { useStore } from "zustand";

import { useModal } from "@/components/modals/ModalContext";
import { PasteSheet } from "@/components/paste/PasteSheet";
import { useTextScale } from "@/components/ui/AppText";
import { NumberText } from "@/components/ui/NumberText";
import { Touchable } from "@/components/ui/Touchable";
import { getInputExpression } from "@/lib/calculator/input/getInputExpression";
import { getInputSegments } from "@/lib/calculator/input/getInputSegments";
import { getCursorDistance, getCursorIndexAt } from "@/lib/calculator/input/locateCursor";
import type { InputSegment } from "@/lib/calculator/input/types";
import { useHaptics } from "@/lib/hooks/useHaptics";
import { getSpokenExpression } from "@/lib/i18n/describeLine";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { dispatchInput } from "@/lib/state/inputActions";
import { TEXT_VARIANTS } from "@/lib/theme/typography";

const PADDING = 16;

interface SegmentProps {
  text: string;
  /** Whether this is the closing parenthesis that a function key inserted ahead of the cursor. */
  isSupplied: boolean;
  /** The measured width of each segment text, which this segment adds to. */
  widths: Map<string, number>;
}

function Segment({ text, isSupplied, widths }: SegmentProps): ReactElement {
  return (
    <NumberText
      variant="input"
      color={isSupplied ? "content-subtle" : "content"}
      style={{ flexShrink: 0 }}
      onLayout={({ nativeEvent }) => widths.set(text, nativeEvent.layout.width)}
    >
      {text}
    </NumberText>
  );
}

/** Draws the input's tokens and cursor. A tap moves the cursor and a long press offers Paste. */
export function InputField({ width }: { width: number }): ReactElement {
  const app = useAppState();
  const localization = useLocalization();
  const { t, display } = localization;
  const { showModal } = useModal();
  const playHaptic = useHaptics();
  const input = useStore(app.inputLine, (state) => state.input);
  const height = TEXT_VARIANTS.input.lineHeight * useTextScale("input");
  const scrollRef = useRef<ScrollViewInstance>(null);
  const [widths] = useState(() => new Map<string, number>());
  const metricsRef = useRef({ contentWidth: width, scrollX: 0, touchX: Infinity });
  const { cursorIndex, tokens } = input;
  const segments = getInputSegments(input, display);
  const getWidth = (segment: InputSegment): number => widths.get(segment.text) ?? 0;

  function moveCursor(index: number): void {
    dispatchInput(app, { type: "moveCursor", cursorIndex: index });
  }

  function moveCursorToTouch(): void {
    const { contentWidth, touchX } = metricsRef.current;
    moveCursor(getCursorIndexAt(segments, contentWidth - PADDING - touchX, getWidth));
  }

  function scrollToCursor(): void {
    const { contentWidth, scrollX } = metricsRef.current;
    const cursorX = contentWidth - PADDING - getCursorDistance(segments, cursorIndex, getWidth);
    const x = Math.min(Math.max(scrollX, cursorX + PADDING - width), cursorX - 3 * PADDING);
    scrollRef.current?.scrollTo({ x: Math.max(0, x), animated: false });
  }

  function showPasteSheet(): void {
    playHaptic("longPress");
    showModal(<PasteSheet />);
  }

  useEffect(scrollToCursor);

  const children = segments.map(({ text, isSupplied, startIndex }) => (
    <Segment key={`${startIndex}:${text}`} text={text} isSupplied={isSupplied} widths={widths} />
  ));
  const cursor = (
    <View
      key="cursor"
      className="-mx-px w-0.5 rounded-full bg-accent"
      style={{ height: height - 4 }}
    />
  );
  const leadingCount = segments.filter((segment) => segment.endIndex <= cursorIndex).length;

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={32}
      style={{ direction: "ltr", flexGrow: 0, marginBottom: -6 }}
      onScroll={({ nativeEvent }) => {
        metricsRef.current.scrollX = nativeEvent.contentOffset.x;
      }}
      onContentSizeChange={(contentWidth) => {
        metricsRef.current.contentWidth = contentWidth;
        scrollToCursor();
      }}
    >
      <Touchable
        testID="input"
        label={t("input.label")}
        aria-valuetext={
          getSpokenExpression(localization, getInputExpression(input)) || t("input.empty")
        }
        onPressIn={({ nativeEvent }) => {
          metricsRef.current.touchX = nativeEvent.locationX;
        }}
        onPress={moveCursorToTouch}
        onLongPress={showPasteSheet}
        actions={[
          { label: t("paste.title"), onPerform: showPasteSheet },
          {
            label: t("input.cursorLeft"),
            onPerform: () => moveCursor(Math.max(0, cursorIndex - 1)),
          },
          {
            label: t("input.cursorRight"),
            onPerform: () => moveCursor(Math.min(tokens.length, cursorIndex + 1)),
          },
        ]}
        style={{ minWidth: width, paddingHorizontal: PADDING, paddingVertical: 5 }}
      >
        <View pointerEvents="none" className="flex-row items-center justify-end" style={{ height }}>
          {[...children.slice(0, leadingCount), cursor, ...children.slice(leadingCount)]}
        </View>
      </Touchable>
    </ScrollView>
  );
}
