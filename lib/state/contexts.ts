import { createContext, use } from "react";

import { expoStoreSource } from "@/lib/db/expoStoreSource";
import type { StoreSource } from "@/lib/db/Store";

import type { AppState } from "./types";

/** Opens expo-sqlite by default. Tests and the dev entry provide another source. */
export const StoreSourceContext = createContext<StoreSource>(expoStoreSource);

export const AppStateContext = createContext<AppState | null>(null);

export function useAppState(): AppState {
  const app = use(AppStateContext);
  if (!app) throw new Error("useAppState requires an AppStateContext provider");
  return app;
}
