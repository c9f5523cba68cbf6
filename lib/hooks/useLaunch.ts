import { use, useEffect, useState } from "react";
import { AppState as NativeAppState } from "react-native";

import { appEnvironment } from "@/lib/platform/appEnvironment";
import { StoreSourceContext } from "@/lib/state/contexts";
import { type LaunchOutcome, launchApp, resetApp } from "@/lib/state/launchApp";

interface Launch {
  /** Null until the first attempt ends. */
  outcome: LaunchOutcome | null;
  isPending: boolean;
  retry(): void;
  reset(): void;
}

/** Opens the database on mount and closes it on unmount, after the queued writes. */
export function useLaunch(): Launch {
  const source = use(StoreSourceContext);
  const [attempt, setAttempt] = useState({ start: launchApp });
  const [result, setResult] = useState<{ attempt: object; outcome: LaunchOutcome } | null>(null);
  const outcome = result?.outcome ?? null;
  const isPending = result?.attempt !== attempt;

  useEffect(() => {
    const pendingOutcome = attempt.start(source, appEnvironment);
    void pendingOutcome.then((launched) => setResult({ attempt, outcome: launched }));
    return () => {
      void pendingOutcome.then(async (launched) => {
        if (!launched.ok) return;
        await launched.app.writeQueue.flush();
        await launched.app.store.close();
      });
    };
  }, [attempt, source]);

  useEffect(() => {
    if (!outcome?.ok) return;
    const subscription = NativeAppState.addEventListener("change", () => {
      void outcome.app.writeQueue.flush();
    });
    return () => subscription.remove();
  }, [outcome]);

  function startAttempt(start: typeof launchApp): void {
    if (!isPending) setAttempt({ start });
  }

  return {
    outcome,
    isPending,
    retry: () => startAttempt(launchApp),
    reset: () => startAttempt(resetApp),
  };
}
