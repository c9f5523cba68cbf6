import { suggestNotes } from "@/lib/tape/suggestNotes";

/** The first note is the most recent. */
function createUsage(useCountByNote) {
  return Object.entries(useCountByNote)
    .map(([note, useCount], index) => {
      const lastUsedAt = new Date(2025, 2, 28 - index).toISOString();
      return { note, useCount, lastUsedAt };
    })
    .reverse();
}

test("the three most recent notes precede the most frequent", () => {
  const usage = createUsage({ tea: 1, rice: 1, jam: 2, salt: 3, milk: 9 });

  expect(suggestNotes(usage, "")).toEqual(["tea", "rice", "jam", "milk", "salt"]);
});

test("typed text filters without regard to case or accents", () => {
  expect(suggestNotes(createUsage({ "Grüne Äpfel": 1, Birnen: 1 }), "APF")).toEqual([
    "Grüne Äpfel",
  ]);
});

test("the note that is already typed is not suggested", () => {
  expect(suggestNotes(createUsage({ milk: 1, "oat milk": 1 }), "milk ")).toEqual(["oat milk"]);
});

test("there are at most ten suggestions", () => {
  const usage = createUsage(Object.fromEntries([..."abcdefghijkl"].map((note) => [note, 1])));

  expect(suggestNotes(usage, "")).toHaveLength(10);
});
