import { useIsFocused } from "expo-router";
import { type ReactElement, use, useEffect } from "react";
import { View } from "react-native";
import Animated from "react-native-reanimated";
import { useStore } from "zustand";

import { ModalPresentedContext } from "@/components/modals/ModalContext";
import { AppText } from "@/components/ui/AppText";
import { Touchable } from "@/components/ui/Touchable";
import { useAnnouncement } from "@/lib/hooks/useAnnouncement";
import { useEntranceStyle } from "@/lib/hooks/useEntranceStyle";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { hideSnackbar } from "@/lib/state/snackbar";
import type { SnackbarMessage } from "@/lib/state/types";

import { getSnackbarContent } from "./getSnackbarContent";

const MESSAGE_TIMEOUT_MS = 3000;
const ACTION_TIMEOUT_MS = 7000;

interface SnackbarProps {
  /** The edge of the parent view that the snackbar floats at. */
  edge: "top" | "bottom";
}

function VisibleSnackbar({
  edge,
  message,
}: SnackbarProps & { message: SnackbarMessage }): ReactElement {
  const app = useAppState();
  const { text, action } = getSnackbarContent(app, useLocalization(), message);
  const entranceStyle = useEntranceStyle(edge === "top" ? -12 : 12);
  const timeout = action ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS;
  const isCovered = use(ModalPresentedContext);
  useAnnouncement(text);
  useEffect(() => {
    if (isCovered) return;
    const timer = setTimeout(() => hideSnackbar(app), timeout);
    return () => clearTimeout(timer);
  }, [app, message, timeout, isCovered]);

  function performAction(): void {
    // The second tap of a double tap finds another message, or none.
    if (app.snackbar.getState().message !== message) return;
    hideSnackbar(app);
    action?.onPerform();
  }

  return (
    <Animated.View style={[{ position: "absolute", left: 6, right: 6, [edge]: 6 }, entranceStyle]}>
      <View className="min-h-11 flex-row items-center rounded-button bg-content">
        <View className="flex-1 px-3.5 py-2">
          <AppText role="alert" variant="note" color="canvas" maxScale={1.4} numberOfLines={3}>
            {text}
          </AppText>
        </View>
        {action && (
          <Touchable
            label={action.label}
            onPress={performAction}
            className="min-h-11 max-w-[45%] justify-center px-3.5 active:opacity-60"
          >
            <AppText variant="smallLabel" color="inverse-accent-text" maxScale={1.4}>
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
    </Animated.View>
  );
}

/** Shows the current message on the focused screen. */
export function Snackbar({ edge }: SnackbarProps): ReactElement | null {
  const message = useStore(useAppState().snackbar, (state) => state.message);
  const isFocused = useIsFocused();
  return message && isFocused ? <VisibleSnackbar edge={edge} message={message} /> : null;
}
