import { useStore } from "zustand";

import type { AngleUnit } from "@/lib/calculator/types";
import { useAppState } from "@/lib/state/contexts";

/** Returns the unit of the line being edited, or else of the session. */
export function useInputAngleUnit(): AngleUnit {
  const app = useAppState();
  const sessionUnit = useStore(app.tape, ({ session }) => session.angleUnit);
  return useStore(app.inputLine, ({ edit }) => edit?.angleUnit) ?? sessionUnit;
}
