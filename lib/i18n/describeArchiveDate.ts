import { getDateKey } from "@/lib/tape/days";

import type { Localization } from "./createLocalization";

export interface ArchiveDate {
  /** The section that the date belongs to. */
  heading: string;
  /** The date within that section: a time for today and yesterday, otherwise a day. */
  text: string;
}

export function describeArchiveDate(
  { t, formatDate }: Localization,
  date: Date,
  now: Date,
): ArchiveDate {
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  const dateKey = getDateKey(date);
  if (dateKey === getDateKey(now)) {
    return { heading: t("archive.today"), text: formatDate(date, "time") };
  }
  if (dateKey === getDateKey(yesterday)) {
    return { heading: t("archive.yesterday"), text: formatDate(date, "time") };
  }
  const isThisMonth =
    date.getFullYear() === now.getFullYear() && date.getMonth() === now.getMonth();
  return {
    heading: isThisMonth ? t("archive.thisMonth") : formatDate(date, "monthAndYear"),
    text: formatDate(date, "dayAndMonth"),
  };
}
