// Compares the evaluator with high-precision arithmetic on 100,000 generated expressions.
// Usage: node --import tsx scripts/differential.ts [seed]
import {
  compareExactExpressions,
  compareFunctionCalls,
  type Comparison,
} from "@/test/support/differential";

const EXACT_EXPRESSION_COUNT = 60_000;
const FUNCTION_CALL_COUNT = 40_000;

function reportComparisons(title: string, comparisons: readonly Comparison[]): void {
  const agreeing = comparisons.filter(({ verdict }) => verdict === "agrees");
  const unexplained = comparisons.filter(({ verdict }) => verdict === "unexplained");
  const explainedCount = comparisons.length - agreeing.length - unexplained.length;
  const maxError = agreeing.reduce((max, { relativeError }) => Math.max(max, relativeError), 0);
  console.log(
    `${title}: ${agreeing.length} agree (max relative error ${maxError.toPrecision(2)}), ` +
      `${explainedCount} differ by the right-angle rule, ${unexplained.length} unexplained`,
  );
  for (const { expression, actual, expected } of unexplained) {
    console.log(
      `  ${expression}: ${actual.ok ? actual.value : actual.errorCode}, expected ${expected}`,
    );
    process.exitCode = 1;
  }
}

function runDifferentialTest(seed: number): void {
  reportComparisons(
    "Exact expressions",
    compareExactExpressions({ count: EXACT_EXPRESSION_COUNT, seed }),
  );
  reportComparisons("Function calls", compareFunctionCalls({ count: FUNCTION_CALL_COUNT, seed }));
}

runDifferentialTest(Number(process.argv[2] ?? 1));
