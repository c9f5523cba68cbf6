import type { AngleUnit } from "@/lib/calculator/types";
import { DEFAULT_TITLE, type Session } from "@/lib/tape/types";

import type { AppEnvironment } from "./types";

export function createSession(environment: AppEnvironment, angleUnit: AngleUnit): Session {
  const timestamp = environment.getTimestamp();
  return {
    id: environment.createId(),
    title: DEFAULT_TITLE,
    status: "active",
    createdAt: timestamp,
    updatedAt: timestamp,
    savedAt: null,
    angleUnit,
    budget: null,
    roundsToCents: false,
  };
}
