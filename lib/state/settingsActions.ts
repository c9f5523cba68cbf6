import type { Settings } from "@/lib/settings/settings";

import { setSessionAngleUnit } from "./sessionActions";
import type { AppState } from "./types";

export function updateSettings(app: AppState, patch: Partial<Settings>): void {
  app.settings.setState(patch);
  app.writeQueue.enqueue({ settings: app.settings.getState() });
  // An empty tape has no work that depends on its unit, so it takes the new default at once.
  if (patch.defaultAngle && app.tape.getState().items.length === 0) {
    setSessionAngleUnit(app, patch.defaultAngle);
  }
}
