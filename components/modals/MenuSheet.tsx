import type { ReactElement } from "react";

import { type MenuAction, MenuRow } from "@/components/ui/MenuRow";

import { useModal } from "./ModalContext";
import { Sheet } from "./Sheet";

/** Rows that close the modal and then act. An action may show another modal in its place. */
export function MenuRows({ actions }: { actions: readonly MenuAction[] }): ReactElement[] {
  const { closeModal } = useModal();
  return actions.map((action) => (
    <MenuRow
      key={action.label}
      {...action}
      onPerform={() => {
        closeModal();
        action.onPerform();
      }}
    />
  ));
}

interface MenuSheetProps {
  header: string | ReactElement;
  actions: readonly MenuAction[];
}

export function MenuSheet({ header, actions }: MenuSheetProps): ReactElement {
  return (
    <Sheet header={header}>
      <MenuRows actions={actions} />
    </Sheet>
  );
}
