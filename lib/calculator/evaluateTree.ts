import { addValues, divideValues, multiplyValues, subtractValues } from "./math/arithmetic";
import { E, PI } from "./math/constants";
import { computeFactorial } from "./math/factorial";
import { computeArccosine, computeArcsine, computeArctangent } from "./math/inverseTrigonometry";
import { computeLogarithm } from "./math/logarithm";
import { computePower, computeRoot, computeSquareRoot } from "./math/power";
import { computeCosine, computeSine, computeTangent } from "./math/trigonometry";
import { negateValue, ONE, parseLiteral, type Value } from "./math/value";
import type { SyntaxNode } from "./parseTokens";
import type { BinaryOperator, ConstantName, FunctionName } from "./tokenize";
import type { AngleUnit } from "./types";

const ONE_PERCENT = parseLiteral("0.01");

const CONSTANTS: Record<ConstantName, Value> = { pi: PI, e: E };

const BINARY_OPERATIONS: Record<BinaryOperator | "root", (left: Value, right: Value) => Value> = {
  "+": addValues,
  "-": subtractValues,
  "*": multiplyValues,
  "/": divideValues,
  "^": computePower,
  root: computeRoot,
};

const FUNCTIONS: Record<FunctionName, (operand: Value, angleUnit: AngleUnit) => Value> = {
  sin: computeSine,
  cos: computeCosine,
  tan: computeTangent,
  asin: computeArcsine,
  acos: computeArccosine,
  atan: computeArctangent,
  ln: (operand) => computeLogarithm(operand, Math.log),
  log: (operand) => computeLogarithm(operand, Math.log10),
  sqrt: computeSquareRoot,
};

/** Returns the unrounded value of `node`. Operands are evaluated from left to right. */
export function evaluateTree(node: SyntaxNode, angleUnit: AngleUnit): Value {
  switch (node.type) {
    case "literal":
      return parseLiteral(node.text);
    case "constant":
      return CONSTANTS[node.name];
    case "group":
      return evaluateTree(node.operand, angleUnit);
    case "negation":
      return negateValue(evaluateTree(node.operand, angleUnit));
    case "percent":
      return multiplyValues(evaluateTree(node.operand, angleUnit), ONE_PERCENT);
    case "factorial":
      return computeFactorial(evaluateTree(node.operand, angleUnit));
    case "function":
      return FUNCTIONS[node.name](evaluateTree(node.operand, angleUnit), angleUnit);
    case "binary": {
      const left = evaluateTree(node.left, angleUnit);
      const right = evaluateTree(node.right, angleUnit);
      const applyOperation = BINARY_OPERATIONS[node.operator];
      const isRelativePercent =
        node.right.type === "percent" && (node.operator === "+" || node.operator === "-");
      // a ± b% = a·(1 ± b/100)
      return isRelativePercent
        ? multiplyValues(left, applyOperation(ONE, right))
        : applyOperation(left, right);
    }
  }
}
