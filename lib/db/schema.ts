import { sql } from "drizzle-orm";
import { check, index, integer, sqliteTable, text, uniqueIndex } from "drizzle-orm/sqlite-core";

import { ANGLE_UNITS } from "@/lib/calculator/types";

export const sessions = sqliteTable(
  "sessions",
  {
    id: text("id").primaryKey(),
    title: text("title").notNull(),
    /** `foldSearchText(title)`. */
    searchTitle: text("search_title").notNull(),
    status: text("status", { enum: ["active", "saved"] }).notNull(),
    createdAt: text("created_at").notNull(),
    updatedAt: text("updated_at").notNull(),
    savedAt: text("saved_at"),
    angleUnit: text("angle_unit", { enum: ANGLE_UNITS }).notNull(),
    budget: text("budget"),
    roundsToCents: integer("rounds_to_cents", { mode: "boolean" }).notNull().default(false),
  },
  (table) => [
    uniqueIndex("sessions_single_active")
      .on(table.status)
      .where(sql`status = 'active'`),
    index("sessions_archive_order")
      .on(table.updatedAt, table.id)
      .where(sql`saved_at is not null`),
  ],
);

export const items = sqliteTable(
  "items",
  {
    id: text("id").primaryKey(),
    sessionId: text("session_id")
      .notNull()
      .references(() => sessions.id, { onDelete: "cascade" }),
    position: integer("position").notNull(),
    expression: text("expression").notNull(),
    result: text("result").notNull(),
    note: text("note"),
    /** `foldSearchText(note)`. */
    searchNote: text("search_note"),
    excluded: integer("excluded", { mode: "boolean" }).notNull(),
    angleUnit: text("angle_unit", { enum: ANGLE_UNITS }).notNull(),
    createdAt: text("created_at").notNull(),
  },
  // Not unique: SQLite checks uniqueness row by row, which would reject a renumbering UPDATE.
  (table) => [index("items_session_position").on(table.sessionId, table.position)],
);

export const SETTINGS_ROW_ID = 1;

/** Values are unconstrained text, so that an invalid one is never reported as corruption. */
export const settings = sqliteTable(
  "settings",
  {
    id: integer("id").primaryKey(),
    theme: text("theme"),
    accent: text("accent"),
    language: text("language"),
    numberFormat: text("number_format"),
    defaultAngle: text("default_angle"),
    precision: text("precision"),
    haptics: text("haptics"),
    keypadMode: text("keypad_mode"),
    draftExpression: text("draft_expression").notNull().default(""),
  },
  () => [check("settings_single_row", sql`id = 1`)],
);
