import { type ReactElement, useEffect, useState } from "react";
import { FlatList } from "react-native";

import { FormSheet } from "@/components/modals/FormSheet";
import { useModal } from "@/components/modals/ModalContext";
import { Chip } from "@/components/ui/Chip";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { setItemNote } from "@/lib/state/itemActions";
import { suggestNotes } from "@/lib/tape/suggestNotes";
import { MAX_NOTE_LENGTH, type NoteUsage, type TapeItem } from "@/lib/tape/types";
import { SHEET_PADDING } from "@/lib/theme/layout";

import { ItemHeader } from "./ItemHeader";

/** Edits an item's note. Tapping a suggestion saves it at once. */
export function NoteSheet({ item }: { item: TapeItem }): ReactElement {
  const app = useAppState();
  const { t, direction } = useLocalization();
  const { closeModal } = useModal();
  const [noteUsage, setNoteUsage] = useState<readonly NoteUsage[]>([]);

  useEffect(() => {
    // After a failed read the sheet works without suggestions.
    app.store.loadNoteUsage().then(setNoteUsage, () => undefined);
  }, [app]);

  function renderSuggestions(text: string): ReactElement | null {
    if (noteUsage.length === 0) return null;
    // An unchanged note does not filter, so that relabeling a line is two taps too.
    const suggestions = suggestNotes(noteUsage, text === item.note ? "" : text);
    return (
      // Android's scroll view is always left-to-right here, so `inverted` mirrors the list.
      <FlatList
        horizontal
        inverted={direction === "rtl"}
        data={suggestions}
        keyExtractor={(note) => note}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        style={{ direction: "ltr", marginHorizontal: -SHEET_PADDING }}
        contentContainerStyle={{ minHeight: 44, gap: 8, paddingHorizontal: SHEET_PADDING }}
        renderItem={({ item: note }) => (
          <Chip
            label={note}
            onPress={() => {
              setItemNote(app, item.id, note);
              closeModal();
            }}
          />
        )}
      />
    );
  }

  return (
    <FormSheet
      header={<ItemHeader title={t("item.editNote")} line={item} />}
      label={t("note.label")}
      initialText={item.note ?? ""}
      maxLength={MAX_NOTE_LENGTH}
      inputProps={{ placeholder: t("note.placeholder") }}
      submitLabel={t("common.save")}
      onSubmit={(text) => {
        setItemNote(app, item.id, text);
        return null;
      }}
      renderBelowField={renderSuggestions}
    />
  );
}
