import type { ReactElement } from "react";

import { MenuSheet } from "@/components/modals/MenuSheet";
import type { MenuAction } from "@/components/ui/MenuRow";
import { useLocalization } from "@/lib/i18n/LocalizationContext";
import type { TapeItem } from "@/lib/tape/types";

import { ItemHeader } from "./ItemHeader";

interface ItemMenuProps {
  item: TapeItem;
  lineNumber: number;
  actions: readonly MenuAction[];
}

export function ItemMenu({ item, lineNumber, actions }: ItemMenuProps): ReactElement {
  const { t } = useLocalization();
  const title = item.note ?? t("item.line", { lineNumber });
  return <MenuSheet header={<ItemHeader title={title} line={item} />} actions={actions} />;
}
