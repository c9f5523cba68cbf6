import { getCursorDistance, getCursorIndexAt } from "@/lib/calculator/input/locateCursor";

const SEGMENTS = [
  { text: "2", startIndex: 0, endIndex: 1 },
  { text: "sin(", startIndex: 1, endIndex: 2 },
  { text: "30", startIndex: 2, endIndex: 4 },
];

function getWidth({ text }) {
  return 10 * text.length;
}

test.each([
  [-5, 4],
  [9, 4],
  [11, 2],
  [39, 2],
  [41, 1],
  [66, 0],
  [500, 0],
])("a tap %i before the end gives the cursor index %i", (distance, expected) => {
  expect(getCursorIndexAt(SEGMENTS, distance, getWidth)).toBe(expected);
});

test("a tap on an empty input gives the cursor index 0", () => {
  expect(getCursorIndexAt([], 20, getWidth)).toBe(0);
});

test.each([
  [4, 0],
  [2, 20],
  [0, 70],
])("the cursor index %i is %i before the end", (cursorIndex, expected) => {
  expect(getCursorDistance(SEGMENTS, cursorIndex, getWidth)).toBe(expected);
});
