// Evaluates 1,000,000 seeded inputs and prints the slowest ones, for bench/evaluate.ts.
// Usage: node --import tsx scripts/fuzzExpressions.ts [seed]
import * as fc from "fast-check";

import { measureDuration, measureSync } from "@/bench/support/measure";
import { assertStableResult, fuzzInput, type FuzzInput } from "@/test/support/fuzzInputs";

const INPUT_COUNT = 1_000_000;
/** A single timing is noisy, so this many of the slowest inputs are timed again. */
const CANDIDATE_COUNT = 2000;
const REPORTED_COUNT = 5;

interface TimedInput {
  input: FuzzInput;
  duration: number;
}

function selectSlowest(timedInputs: TimedInput[], count: number): TimedInput[] {
  return timedInputs.sort((left, right) => right.duration - left.duration).slice(0, count);
}

function runFuzzer(seed: number): void {
  const timedInputs: TimedInput[] = [];
  fc.assert(
    fc.property(fuzzInput, (input) => {
      timedInputs.push({ input, duration: measureDuration(() => assertStableResult(input)) });
    }),
    { numRuns: INPUT_COUNT, seed },
  );
  console.log(`${timedInputs.length} inputs, no exception. The slowest:`);

  const candidates = selectSlowest(timedInputs, CANDIDATE_COUNT).map(({ input }) => ({
    input,
    duration: measureSync(() => assertStableResult(input), { sampleCount: 3, warmupCount: 0 })
      .median,
  }));
  for (const { input, duration } of selectSlowest(candidates, REPORTED_COUNT)) {
    console.log(`${duration.toFixed(2)} ms, ${input.angleUnit}: ${input.expression}`);
  }
}

runFuzzer(Number(process.argv[2] ?? 1));
