import { randomUUID } from "expo-crypto";

import type { AppEnvironment } from "@/lib/state/types";

export const appEnvironment: AppEnvironment = {
  createId: randomUUID,
  getTimestamp: () => new Date().toISOString(),
};
