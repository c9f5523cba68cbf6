import type { ReactElement } from "react";
import { View } from "react-native";

import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

export interface Segment<Value> {
  value: Value;
  text: string;
  /** The screen reader's label, where `text` is an abbreviation or a sample. */
  label?: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  segments: readonly Segment<Value>[];
  value: Value;
  onChange(value: NoInfer<Value>): void;
}

export function SegmentedControl<Value extends string>({
  label,
  segments,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} className="my-1 flex-row rounded-button bg-control">
      {segments.map((segment) => {
        const isSelected = segment.value === value;
        return (
          <Touchable
            key={segment.value}
            role="radio"
            aria-checked={isSelected}
            label={segment.label ?? segment.text}
            onPress={() => onChange(segment.value)}
            className="min-h-11 flex-1 p-[3px] active:opacity-60"
          >
            <View
              className={`grow justify-center rounded-[9px] p-1 ${isSelected ? "bg-card" : "bg-control"}`}
            >
              <AppText
                variant="smallLabel"
                color={isSelected ? "accent-text" : "content-subtle"}
                align="center"
                maxScale={1.3}
              >
                {segment.text}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
