import type { StoreSource } from "@/lib/db/Store";
import { DEFAULT_SETTINGS, SETTING_OPTIONS, type Settings } from "@/lib/settings/settings";

import { SCENARIOS, createScenarioSource } from "./scenarios";

export interface LaunchOptions {
  source: StoreSource;
  fontScale: number | null;
}

function readSettings(query: URLSearchParams): Settings {
  const entries = Object.entries(SETTING_OPTIONS).map(([name, options]) => [
    name,
    options.find((option) => String(option) === query.get(name)) ??
      DEFAULT_SETTINGS[name as keyof Settings],
  ]);
  return Object.fromEntries(entries);
}

/** Reads `scenario`, `fontScale` and any setting by name. Returns null without a known scenario. */
export function readLaunchOptions(query: URLSearchParams): LaunchOptions | null {
  const scenario = SCENARIOS[query.get("scenario") ?? ""];
  if (!scenario) return null;
  return {
    source: createScenarioSource(scenario, readSettings(query)),
    fontScale: query.has("fontScale") ? Number(query.get("fontScale")) : null,
  };
}
