import type { ReactElement, ReactNode } from "react";
import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { AppText } from "@/components/ui/AppText";
import { useScreenLayout } from "@/lib/hooks/useScreenLayout";

import { SaveFailureBanner } from "./SaveFailureBanner";

interface SafeAreaProps {
  /** Set where no tab bar keeps the content clear of the home indicator. */
  hasBottomInset?: boolean;
  children: ReactNode;
}

export function SafeArea({ hasBottomInset = false, children }: SafeAreaProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-canvas"
      style={{
        paddingTop: Math.max(insets.top, 4),
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasBottomInset ? Math.max(insets.bottom, 12) : 0,
      }}
    >
      {children}
    </View>
  );
}

/** A screen of lists and cards: one centered column under the save failure banner. */
export function Screen({
  hasBottomInset,
  avoidsKeyboard = false,
  children,
}: SafeAreaProps & { avoidsKeyboard?: boolean }): ReactElement {
  const { listWidth } = useScreenLayout();
  return (
    <SafeArea hasBottomInset={hasBottomInset}>
      <KeyboardAvoidingView
        enabled={avoidsKeyboard}
        behavior="padding"
        style={{ flex: 1, alignSelf: "center", width: listWidth }}
      >
        <SaveFailureBanner />
        {children}
      </KeyboardAvoidingView>
    </SafeArea>
  );
}

export function ScreenTitle({ title }: { title: string }): ReactElement {
  const { isCompact } = useScreenLayout();
  return (
    <AppText
      role="heading"
      variant={isCompact ? "statistic" : "screenTitle"}
      style={{ marginTop: isCompact ? 4 : 12, flexShrink: 0 }}
    >
      {title}
    </AppText>
  );
}
