import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "@/components/ui/AppText";
import { ANGLE_UNITS } from "@/lib/calculator/types";
import { useHaptics } from "@/lib/hooks/useHaptics";
import { useInputAngleUnit } from "@/lib/hooks/useInputAngleUnit";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { setAngleUnit } from "@/lib/state/inputActions";

import { Key, type KeyTrigger } from "./Key";

export function AngleUnitKey({ trigger }: { trigger: KeyTrigger }): ReactElement {
  const app = useAppState();
  const { t } = useLocalization();
  const playHaptic = useHaptics();
  const angleUnit = useInputAngleUnit();
  return (
    <Key
      label={t("angle.label")}
      valueText={t(`angle.${angleUnit}`)}
      tone="control"
      trigger={trigger}
      columnSpan={2}
      onActivate={() => {
        playHaptic("key");
        setAngleUnit(app, angleUnit === "deg" ? "rad" : "deg");
      }}
    >
      <View className="flex-1 flex-row self-stretch p-[3px]">
        {ANGLE_UNITS.map((unit) => (
          <View
            key={unit}
            className={`flex-1 items-center justify-center rounded-[11px] ${unit === angleUnit ? "bg-card" : ""}`}
          >
            <AppText
              variant="smallLabel"
              color={unit === angleUnit ? "accent-text" : "content-subtle"}
              maxScale={1}
            >
              {unit.toUpperCase()}
            </AppText>
          </View>
        ))}
      </View>
    </Key>
  );
}
