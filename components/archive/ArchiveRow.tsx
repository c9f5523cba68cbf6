import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { useStore } from "zustand";

import { ConfirmDialog } from "@/components/modals/Dialog";
import { MenuSheet } from "@/components/modals/MenuSheet";
import { useModal } from "@/components/modals/ModalContext";
import { RenameSheet } from "@/components/session/TitleSheets";
import { useDuplicateAction } from "@/components/session/useDuplicateAction";
import { openTab } from "@/components/shell/openTab";
import { AppText } from "@/components/ui/AppText";
import { Badge } from "@/components/ui/Badge";
import { Icon } from "@/components/ui/Icon";
import { IconTile } from "@/components/ui/IconTile";
import type { MenuAction } from "@/components/ui/MenuRow";
import { NumberText } from "@/components/ui/NumberText";
import { Touchable } from "@/components/ui/Touchable";
import { useHaptics } from "@/lib/hooks/useHaptics";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import { useAppState } from "@/lib/state/contexts";
import { deleteSession } from "@/lib/state/savedSessionActions";
import type { ArchiveEntry } from "@/lib/state/types";
import { useTheme } from "@/lib/theme/ThemeContext";

import { SwipeActions } from "./SwipeActions";

/** The padding, the icon tile and its gap. */
const RESERVED_WIDTH = 84;
const MIN_TEXT_WIDTH = 120;

interface ArchiveRowProps {
  entry: ArchiveEntry;
  dateText: string;
  width: number;
  isSwipeOpen: boolean;
  onSwipeOpenChange(isOpen: boolean): void;
}

export function ArchiveRow({
  entry,
  dateText,
  width,
  isSwipeOpen,
  onSwipeOpenChange,
}: ArchiveRowProps): ReactElement {
  const app = useAppState();
  const { t, formatTotal, formatTitle } = useLocalization();
  const { fontScale } = useTheme();
  const { showModal } = useModal();
  const playHaptic = useHaptics();
  const { id } = entry.session;
  // For the session in use, memory is ahead of the database while a write is failing.
  const activeTape = useStore(app.tape, (tape) => (tape.session.id === id ? tape : null));
  const { session, totals } = activeTape ?? entry;
  const title = formatTitle(session.title);
  const total = formatTotal(totals);
  const details = `${dateText} · ${t("tape.itemCount", { count: totals.itemCount })}`;

  const renameAction: MenuAction = {
    icon: "pencil-outline",
    label: t("common.rename"),
    onPerform: () => showModal(<RenameSheet session={session} />),
  };
  const deleteAction: MenuAction = {
    icon: "trash-can-outline",
    label: t("common.delete"),
    isDestructive: true,
    onPerform: () =>
      showModal(
        <ConfirmDialog
          isDestructive
          title={t("session.deleteTitle", { title })}
          message={t("session.deleteMessage")}
          confirmLabel={t("common.delete")}
          onConfirm={() => deleteSession(app, id)}
        />,
      ),
  };
  const actions = [renameAction, useDuplicateAction(id), deleteAction];

  function openSession(): void {
    if (isSwipeOpen) onSwipeOpenChange(false);
    else if (activeTape) openTab("/");
    else
      router.navigate({ pathname: "/session/[id]", params: { id, itemId: entry.match?.itemId } });
  }

  const labelParts = [
    title,
    entry.match?.note,
    details,
    `${t("tape.total")} ${total}`,
    activeTape && t("archive.inUse"),
  ];

  return (
    <SwipeActions
      testID={`swipe-session-${title}`}
      actions={[renameAction, deleteAction]}
      isOpen={isSwipeOpen}
      onOpenChange={onSwipeOpenChange}
    >
      <Touchable
        label={labelParts.filter(Boolean).join(", ")}
        actions={actions}
        onPress={openSession}
        onLongPress={() => {
          playHaptic("longPress");
          showModal(<MenuSheet header={title} actions={actions} />);
        }}
        className="flex-row items-center gap-3 rounded-card bg-card p-3.5 active:bg-control"
      >
        <IconTile icon="receipt-text-outline" />
        <View className="flex-1 flex-row flex-wrap items-center justify-end gap-x-3">
          <View
            className="grow"
            style={{ flexBasis: Math.min(MIN_TEXT_WIDTH * fontScale, width - RESERVED_WIDTH) }}
          >
            <AppText variant="title" maxScale={1.75} numberOfLines={2}>
              {title}
            </AppText>
            {entry.match && (
              <View className="flex-row items-center gap-1">
                <Icon name="tag-outline" size={13} color="accent-text" />
                <AppText variant="note" color="accent-text" numberOfLines={2}>
                  {entry.match.note}
                </AppText>
              </View>
            )}
            <View className="flex-row flex-wrap items-center gap-x-2">
              <AppText variant="note" color="content-subtle">
                {details}
              </AppText>
              {activeTape && <Badge label={t("archive.inUse")} />}
            </View>
          </View>
          <NumberText variant="title" maxScale={1.75} fitWidth={width - RESERVED_WIDTH}>
            {total}
          </NumberText>
        </View>
      </Touchable>
    </SwipeActions>
  );
}
