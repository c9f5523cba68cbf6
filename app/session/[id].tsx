import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { SessionScreen } from "@/components/session/SessionScreen";

export default function SessionRoute(): ReactElement {
  const { id, itemId } = useLocalSearchParams<{ id: string; itemId?: string }>();
  return <SessionScreen key={id} sessionId={id} matchedItemId={itemId} />;
}
