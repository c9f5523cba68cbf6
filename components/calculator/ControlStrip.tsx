import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { useModal } from "@/components/modals/ModalContext";
import { NoteSheet } from "@/components/tape/NoteSheet";
import { Icon } from "@/components/ui/Icon";
import { NumberText } from "@/components/ui/NumberText";
import { countOpenParentheses } from "@/lib/calculator/input/inspectInput";
import { useHaptics } from "@/lib/hooks/useHaptics";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { undoChange } from "@/lib/state/history";
import { findItem } from "@/lib/state/itemActions";
import { updateSettings } from "@/lib/state/settingsActions";

import { CharacterKey } from "./CharacterKey";
import { Key } from "./Key";
import { KeyRow } from "./KeyRow";
import { useSubmitInput } from "./useSubmitInput";

function ModeKey({ isScientific }: { isScientific: boolean }): ReactElement {
  const app = useAppState();
  const { t } = useLocalization();
  const playHaptic = useHaptics();
  return (
    <Key
      label={t("keys.scientific")}
      tone={isScientific ? "operator" : "control"}
      trigger="release"
      isSelected={isScientific}
      onActivate={() => {
        playHaptic("key");
        updateSettings(app, { keypadMode: isScientific ? "basic" : "scientific" });
      }}
    >
      <Icon name="function-variant" size={20} color={isScientific ? "accent-text" : "content"} />
    </Key>
  );
}

function UndoKey(): ReactElement {
  const app = useAppState();
  const { t } = useLocalization();
  const playHaptic = useHaptics();
  const canUndo = useStore(app.tape, ({ undoStack }) => undoStack.length > 0);
  return (
    <Key
      label={t("common.undo")}
      tone="control"
      trigger="release"
      disabled={!canUndo}
      onActivate={() => {
        playHaptic("commit");
        undoChange(app);
      }}
    >
      <Icon name="undo-variant" size={20} />
    </Key>
  );
}

function CloseParenthesisKey(): ReactElement {
  const { t } = useLocalization();
  const count = useStore(useAppState().inputLine, ({ input }) => countOpenParentheses(input));
  return (
    <CharacterKey
      isSmall
      inputKey="closeParenthesis"
      valueText={count > 0 ? t("keys.openCount", { count }) : undefined}
    >
      {count > 0 && (
        <View className="absolute right-1.5 top-1 min-w-4 rounded-full bg-accent px-1">
          <NumberText variant="caption" color="on-accent" align="center" maxScale={1}>
            {String(count)}
          </NumberText>
        </View>
      )}
    </CharacterKey>
  );
}

function NoteKey(): ReactElement {
  const app = useAppState();
  const { t } = useLocalization();
  const { showModal } = useModal();
  const submitInput = useSubmitInput();

  function openNoteSheet(): void {
    const editedItemId = app.inputLine.getState().edit?.itemId;
    const { status } = submitInput();
    if (status !== "committed" && status !== "empty") return;
    const item = editedItemId
      ? findItem(app, editedItemId)?.item
      : app.tape.getState().items.at(-1);
    if (item) showModal(<NoteSheet item={item} />);
  }

  return (
    <Key label={t("keys.note")} tone="control" trigger="release" onActivate={openNoteSheet}>
      <Icon name="tag-outline" size={20} />
    </Key>
  );
}

/** The strip above the digits: mode, undo, parentheses and note. */
export function ControlStrip({ isScientific }: { isScientific: boolean }): ReactElement {
  return (
    <KeyRow>
      <ModeKey isScientific={isScientific} />
      <UndoKey />
      <CharacterKey isSmall inputKey="openParenthesis" />
      <CloseParenthesisKey />
      <NoteKey />
    </KeyRow>
  );
}
