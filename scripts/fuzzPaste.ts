// Runs 1,000,000 seeded inputs through both paste parsers and prints the slowest ones, for
// bench/transfer.ts.
// Usage: node --import tsx scripts/fuzzPaste.ts [seed]
import * as fc from "fast-check";

import { measureDuration, measureSync } from "@/bench/support/measure";
import {
  assertSafeParsing,
  type PasteFuzzInput,
  pasteFuzzInput,
} from "@/test/support/pasteFuzzInputs";

const INPUT_COUNT = 1_000_000;
/** An input that takes longer is timed again, because a single timing is noisy. */
const SLOW_MILLISECONDS = 4;
/** Linear scanning of the longest input takes a small fraction of this. */
const BLOW_UP_MILLISECONDS = 250;
const REPORTED_COUNT = 5;

function runFuzzer(seed: number): void {
  const slowInputs: { input: PasteFuzzInput; duration: number }[] = [];
  fc.assert(
    fc.property(pasteFuzzInput, (input) => {
      const parseInput = (): void => assertSafeParsing(input);
      if (measureDuration(parseInput) < SLOW_MILLISECONDS) return;
      const duration = measureSync(parseInput, { sampleCount: 3, warmupCount: 0 }).median;
      if (duration > BLOW_UP_MILLISECONDS) throw new Error(`parsing took ${duration} ms`);
      slowInputs.push({ input, duration });
    }),
    { numRuns: INPUT_COUNT, seed },
  );

  console.log(`${INPUT_COUNT} inputs, no exception. The slowest:`);
  slowInputs.sort((left, right) => right.duration - left.duration);
  for (const { input, duration } of slowInputs.slice(0, REPORTED_COUNT)) {
    const start = JSON.stringify(input.text.slice(0, 40));
    console.log(
      `${duration.toFixed(1)} ms, ${input.languageTag}, ${input.text.length} characters: ${start}`,
    );
  }
}

runFuzzer(Number(process.argv[2] ?? 1));
