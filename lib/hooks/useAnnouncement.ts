import { useEffect } from "react";

import { announceText } from "@/lib/platform/screenReader";

/** Has the screen reader speak `text` whenever it appears or changes. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text) announceText(text);
  }, [text]);
}
