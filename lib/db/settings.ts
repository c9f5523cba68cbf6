import { DEFAULT_SETTINGS, SETTING_OPTIONS, type Settings } from "@/lib/settings/settings";

import type { Database } from "./connection";
import { settings, SETTINGS_ROW_ID } from "./schema";
import type { LaunchData } from "./Store";

type SettingsRow = typeof settings.$inferSelect;

const SETTING_NAMES = Object.keys(SETTING_OPTIONS) as (keyof Settings)[];

/** Each column holds `String(value)`. Text that matches no option is read as the default. */
function parseSettings(row: SettingsRow | undefined): Settings {
  const entries = SETTING_NAMES.map((name) => {
    const options: readonly unknown[] = SETTING_OPTIONS[name];
    const storedOption = options.find((option) => String(option) === row?.[name]);
    return [name, storedOption ?? DEFAULT_SETTINGS[name]];
  });
  return Object.fromEntries(entries);
}

async function upsertColumns(database: Database, columns: Partial<SettingsRow>): Promise<void> {
  await database
    .insert(settings)
    .values({ id: SETTINGS_ROW_ID, ...columns })
    .onConflictDoUpdate({ target: settings.id, set: columns });
}

export async function selectSettings(
  database: Database,
): Promise<Pick<LaunchData, "settings" | "draftExpression">> {
  const row = await database.select().from(settings).get();
  return { settings: parseSettings(row), draftExpression: row?.draftExpression ?? "" };
}

export function upsertSettings(database: Database, values: Settings): Promise<void> {
  const entries = SETTING_NAMES.map((name) => [name, String(values[name])]);
  return upsertColumns(database, Object.fromEntries(entries));
}

export function upsertDraftExpression(database: Database, draftExpression: string): Promise<void> {
  return upsertColumns(database, { draftExpression });
}
