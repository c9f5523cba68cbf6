import type { ReactElement } from "react";
import { View } from "react-native";

import { SaveFailureBanner } from "@/components/shell/SaveFailureBanner";
import { SafeArea } from "@/components/shell/Screen";
import { Snackbar } from "@/components/shell/Snackbar";
import { ActiveTapeList } from "@/components/tape/ActiveTapeList";
import { SerratedEdge } from "@/components/tape/SerratedEdge";
import { useScreenLayout } from "@/lib/hooks/useScreenLayout";

import { EditBar } from "./EditBar";
import { InputField } from "./InputField";
import { Keypad } from "./Keypad";
import { PreviewLine } from "./PreviewLine";
import { TopBar } from "./TopBar";

export function CalculatorScreen(): ReactElement {
  const { isSideBySide, hasTopBarAboveKeypad, tapeWidth, keypadWidth } = useScreenLayout();
  return (
    <SafeArea>
      <View
        className={`flex-1 self-center ${isSideBySide ? "flex-row gap-4" : "gap-[3px]"} ${hasTopBarAboveKeypad ? "py-3" : ""}`}
      >
        <View className={isSideBySide ? "" : "flex-1"} style={{ width: tapeWidth }}>
          <SaveFailureBanner />
          {!hasTopBarAboveKeypad && <TopBar width={tapeWidth} />}
          <View className="flex-1 overflow-hidden rounded-t-card bg-card">
            <View className="flex-1">
              <ActiveTapeList />
            </View>
            <View className="border-t border-divider bg-card pb-1">
              <EditBar />
              <InputField width={tapeWidth} />
              <PreviewLine width={tapeWidth} />
            </View>
            <Snackbar edge="top" />
          </View>
          <SerratedEdge width={tapeWidth} />
        </View>
        <View className={hasTopBarAboveKeypad ? "justify-between" : "justify-end"}>
          {hasTopBarAboveKeypad && <TopBar width={keypadWidth} />}
          <Keypad />
        </View>
      </View>
    </SafeArea>
  );
}
