import type { InputSegment } from "./types";

type GetSegmentWidth = (segment: InputSegment) => number;

/** Returns the cursor index nearest to the point that lies `distance` before the input's end. */
export function getCursorIndexAt(
  segments: readonly InputSegment[],
  distance: number,
  getWidth: GetSegmentWidth,
): number {
  let remainingDistance = distance;
  for (const segment of segments.slice().reverse()) {
    if (remainingDistance < getWidth(segment) / 2) return segment.endIndex;
    remainingDistance -= getWidth(segment);
  }
  return 0;
}

/** Returns the drawn distance from the cursor to the input's end. */
export function getCursorDistance(
  segments: readonly InputSegment[],
  cursorIndex: number,
  getWidth: GetSegmentWidth,
): number {
  return segments
    .filter((segment) => segment.endIndex > cursorIndex)
    .reduce((distance, segment) => distance + getWidth(segment), 0);
}
