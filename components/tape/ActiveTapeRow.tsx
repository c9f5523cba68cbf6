import { type ReactElement, memo } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from "react-native-reanimated";
import { useStore } from "zustand";

import { useModal } from "@/components/modals/ModalContext";
import { Touchable } from "@/components/ui/Touchable";
import { useEntranceStyle } from "@/lib/hooks/useEntranceStyle";
import { useHaptics } from "@/lib/hooks/useHaptics";
import { describeLine } from "@/lib/i18n/describeLine";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { reuseResult } from "@/lib/state/inputActions";
import { setItemExcluded } from "@/lib/state/itemActions";
import type { TapeItem } from "@/lib/tape/types";
import { FLASH_TIMING } from "@/lib/theme/motion";
import { useTheme } from "@/lib/theme/ThemeContext";

import { DashedRule } from "./DashedRule";
import { ItemMenu } from "./ItemMenu";
import { LineContent } from "./LineContent";
import { SwipeToExclude } from "./SwipeToExclude";
import { useItemActions } from "./useItemActions";

export interface TapeRowProps {
  item: TapeItem;
  lineNumber: number;
  roundsToCents: boolean;
  width: number;
}

/** A row that mounts this soon after its item was created is new, and slides in. */
const NEW_ITEM_AGE_MS = 500;

function isNewItem(item: TapeItem): boolean {
  return Math.abs(Date.now() - Date.parse(item.createdAt)) < NEW_ITEM_AGE_MS;
}

/** Tap reuses the result, swipe left excludes or includes, long press opens the menu. */
export const ActiveTapeRow = memo(function ActiveTapeRow({
  item,
  lineNumber,
  roundsToCents,
  width,
}: TapeRowProps): ReactElement {
  const app = useAppState();
  const localization = useLocalization();
  const { colors } = useTheme();
  const { showModal } = useModal();
  const playHaptic = useHaptics();
  const actions = useItemActions(item);
  const isEdited = useStore(app.inputLine, ({ edit }) => edit?.itemId === item.id);
  const entranceStyle = useEntranceStyle(24, isNewItem(item));
  const flashOpacity = useSharedValue(0);
  const flashStyle = useAnimatedStyle(() => ({ opacity: flashOpacity.get() }));

  function reuseItem(): void {
    playHaptic("key");
    reuseResult(app, item);
    flashOpacity.set(withSequence(withTiming(1, { duration: 0 }), withTiming(0, FLASH_TIMING)));
  }

  function showMenu(): void {
    playHaptic("longPress");
    showModal(<ItemMenu item={item} lineNumber={lineNumber} actions={actions} />);
  }

  return (
    <Animated.View style={entranceStyle}>
      <DashedRule />
      <SwipeToExclude
        testID={`swipe-line-${lineNumber}`}
        isExcluded={item.excluded}
        onToggle={() => setItemExcluded(app, item.id, !item.excluded)}
      >
        <Touchable
          label={describeLine(localization, item, lineNumber, roundsToCents)}
          accessibilityHint={localization.t("item.useResult")}
          aria-selected={isEdited}
          actions={actions}
          onPress={reuseItem}
          onLongPress={showMenu}
          className={`active:bg-control ${isEdited ? "bg-accent-tint" : "bg-card"}`}
        >
          <Animated.View
            style={[
              StyleSheet.absoluteFill,
              { backgroundColor: colors["accent-tint"] },
              flashStyle,
            ]}
          />
          {isEdited && <View className="absolute inset-y-0 start-0 w-1 bg-accent" />}
          <LineContent
            line={item}
            lineNumber={lineNumber}
            roundsToCents={roundsToCents}
            width={width}
          />
        </Touchable>
      </SwipeToExclude>
    </Animated.View>
  );
});
