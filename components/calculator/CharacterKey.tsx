import type { ReactElement, ReactNode } from "react";

import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import type { Digit, InputKey } from "@/lib/calculator/input/types";
import { useHaptics } from "@/lib/hooks/useHaptics";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { dispatchInput } from "@/lib/state/inputActions";

import { KEY_TONES, Key, type KeyTone, type KeyTrigger } from "./Key";
import { KEY_FACES } from "./keyFaces";

interface CharacterKeyProps {
  inputKey: InputKey;
  isSmall?: boolean;
  trigger?: KeyTrigger;
  valueText?: string;
  /** Drawn over the key's face. */
  children?: ReactNode;
}

const OPERATOR_KEYS: readonly InputKey[] = ["plus", "minus", "multiply", "divide"];

function isDigit(inputKey: InputKey): inputKey is Digit {
  return /^\d$/.test(inputKey);
}

function getKeyTone(inputKey: InputKey): KeyTone {
  if (isDigit(inputKey) || inputKey === "decimalSeparator") return "digit";
  return OPERATOR_KEYS.includes(inputKey) ? "operator" : "control";
}

/** A key that changes the input. */
export function CharacterKey({
  inputKey,
  isSmall = false,
  trigger,
  valueText,
  children,
}: CharacterKeyProps): ReactElement {
  const app = useAppState();
  const { t, display } = useLocalization();
  const playHaptic = useHaptics();
  const tone = getKeyTone(inputKey);
  const face =
    inputKey === "decimalSeparator"
      ? display.numberLocale.decimalSeparator
      : (KEY_FACES[inputKey] ?? inputKey);

  return (
    <Key
      label={isDigit(inputKey) ? inputKey : t(`keys.${inputKey}`)}
      valueText={valueText}
      tone={tone}
      trigger={inputKey === "backspace" ? "repeat" : trigger}
      onActivate={() => {
        playHaptic("key");
        dispatchInput(app, { type: "key", key: inputKey });
      }}
    >
      {inputKey === "backspace" ? (
        <Icon name="backspace-outline" size={22} />
      ) : (
        <AppText
          variant={isSmall ? "smallKey" : "key"}
          color={KEY_TONES[tone].color}
          maxScale={!isSmall && tone === "control" ? 0.85 : undefined}
          numberOfLines={1}
          style={{ writingDirection: "ltr" }}
        >
          {face}
        </AppText>
      )}
      {children}
    </Key>
  );
}
