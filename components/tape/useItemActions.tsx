import { useModal } from "@/components/modals/ModalContext";
import type { MenuAction } from "@/components/ui/MenuRow";
import { useCopyActions } from "@/lib/hooks/useCopyActions";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { deleteItem, setItemExcluded } from "@/lib/state/itemActions";
import { startEdit } from "@/lib/state/itemEdit";
import { getLineAmount } from "@/lib/tape/totals";
import type { TapeItem } from "@/lib/tape/types";

import { NoteSheet } from "./NoteSheet";

export function useCopyResultAction(item: TapeItem): MenuAction {
  const { t } = useLocalization();
  const { copyAmount } = useCopyActions();
  return {
    icon: "content-copy",
    label: t("item.copyResult"),
    onPerform: () => copyAmount(getLineAmount(item)),
  };
}

/** The actions on an item of the active tape, for both its menu and the screen reader. */
export function useItemActions(item: TapeItem): MenuAction[] {
  const app = useAppState();
  const { t } = useLocalization();
  const { showModal } = useModal();
  const copyResultAction = useCopyResultAction(item);
  return [
    {
      icon: "tag-outline",
      label: t("item.editNote"),
      onPerform: () => showModal(<NoteSheet item={item} />),
    },
    {
      icon: "pencil-outline",
      label: t("item.editCalculation"),
      onPerform: () => startEdit(app, item.id),
    },
    copyResultAction,
    {
      icon: item.excluded ? "plus" : "format-strikethrough-variant",
      label: t(item.excluded ? "item.includeInTotal" : "item.excludeFromTotal"),
      onPerform: () => setItemExcluded(app, item.id, !item.excluded),
    },
    {
      icon: "trash-can-outline",
      label: t("common.delete"),
      isDestructive: true,
      onPerform: () => deleteItem(app, item.id),
    },
  ];
}
