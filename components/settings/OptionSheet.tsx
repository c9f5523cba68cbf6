import type { ReactElement } from "react";
import { View } from "react-native";

import { useModal } from "@/components/modals/ModalContext";
import { Sheet } from "@/components/modals/Sheet";
import { AppText } from "@/components/ui/AppText";
import { Icon } from "@/components/ui/Icon";
import { NumberText } from "@/components/ui/NumberText";
import { Touchable } from "@/components/ui/Touchable";

interface OptionSheetProps<Value> {
  title: string;
  options: readonly { value: Value; label: string; sample?: string }[];
  value: Value;
  onChange(value: Value): void;
}

/** A list of options with a check mark on the current one. */
export function OptionSheet<Value extends string | number>({
  title,
  options,
  value,
  onChange,
}: OptionSheetProps<Value>): ReactElement {
  const { closeModal } = useModal();
  return (
    <Sheet header={title}>
      <View role="radiogroup" aria-label={title}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={isSelected}
              label={option.label}
              onPress={() => {
                closeModal();
                onChange(option.value);
              }}
              className="min-h-12 flex-row items-center gap-3 border-t border-divider py-1.5 active:opacity-50"
            >
              <AppText
                variant="option"
                color={isSelected ? "accent-text" : "content"}
                style={{ flexGrow: 1, flexShrink: option.sample ? 0 : 1 }}
              >
                {option.label}
              </AppText>
              {option.sample && (
                <NumberText color="content-subtle" fitWidth={150}>
                  {option.sample}
                </NumberText>
              )}
              <View className="w-6">{isSelected && <Icon name="check" color="accent-text" />}</View>
            </Touchable>
          );
        })}
      </View>
    </Sheet>
  );
}
