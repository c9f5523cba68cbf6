import { readFileSync } from "node:fs";
import path from "node:path";

/** Reads a table from test/cases as one object per row, keyed by the header row. */
export function readCases(fileName) {
  const text = readFileSync(path.join(__dirname, "../cases", fileName), "utf8");
  const [header, ...rows] = text
    .split("\n")
    .filter((line) => line !== "")
    .map((line) => line.split("\t"));
  return rows.map((row) => Object.fromEntries(header.map((name, index) => [name, row[index]])));
}
