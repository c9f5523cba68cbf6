import { useEffect, useState } from "react";

import { useAppState } from "@/lib/state/contexts";
import { type TotaledTape, createTotaledTape } from "@/lib/tape/totaledTape";

type SavedTapeState =
  { status: "loading" | "notFound" | "failed" } | { status: "ready"; tape: TotaledTape };

/** Reads a session from the database. `retry` reads it again after a failure. */
export function useSavedTape(sessionId: string): { state: SavedTapeState; retry(): void } {
  const app = useAppState();
  const [state, setState] = useState<SavedTapeState>({ status: "loading" });
  const isLoading = state.status === "loading";

  useEffect(() => {
    if (!isLoading) return;
    app.store.loadTape(sessionId).then(
      (tape) =>
        setState(
          tape ? { status: "ready", tape: createTotaledTape(tape) } : { status: "notFound" },
        ),
      () => setState({ status: "failed" }),
    );
  }, [app, sessionId, isLoading]);

  return { state, retry: () => setState({ status: "loading" }) };
}
