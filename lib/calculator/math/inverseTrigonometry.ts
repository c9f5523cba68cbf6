import { EvaluationError } from "../EvaluationError";
import type { AngleUnit } from "../types";
import { addValues, multiplyValues, subtractValues } from "./arithmetic";
import { PI } from "./constants";
import { applyLinearNearZero } from "./linearApproximation";
import { computeSquareRoot } from "./power";
import {
  convertToDouble,
  createValue,
  DOUBLE_DIGITS,
  getAbsoluteValue,
  getFunctionDigits,
  getNonzeroFunctionDigits,
  isNegative,
  LongDecimal,
  ONE,
  type Value,
} from "./value";

const DEGREES_PER_RADIAN = createValue(
  LongDecimal.div(180, PI.numerator).toSignificantDigits(21),
  DOUBLE_DIGITS,
);
/** Beyond this magnitude, asin and acos amplify the rounding of their operand to a double. */
const NEAR_ONE_MAGNITUDE = 0.75;

export function computeArcsine(sine: Value, angleUnit: AngleUnit): Value {
  const double = convertToDouble(sine);
  const radians =
    Math.abs(double) > NEAR_ONE_MAGNITUDE
      ? createValue(Math.atan2(double, computeComplement(sine)), getFunctionDigits(sine))
      : applyLinearNearZero(Math.asin, sine);
  return convertFromRadians(radians, angleUnit);
}

export function computeArccosine(cosine: Value, angleUnit: AngleUnit): Value {
  const double = convertToDouble(cosine);
  const radians =
    Math.abs(double) > NEAR_ONE_MAGNITUDE
      ? Math.atan2(computeComplement(cosine), double)
      : Math.acos(double);
  return convertFromRadians(createValue(radians, getNonzeroFunctionDigits(cosine)), angleUnit);
}

export function computeArctangent(tangent: Value, angleUnit: AngleUnit): Value {
  return convertFromRadians(applyLinearNearZero(Math.atan, tangent), angleUnit);
}

/** Returns √(1 - x²), with the cancellation done in decimal. Throws outside [-1, 1]. */
function computeComplement(x: Value): number {
  const magnitude = getAbsoluteValue(x);
  const distanceToOne = subtractValues(ONE, magnitude);
  if (isNegative(distanceToOne)) throw new EvaluationError("inverseTrigRange");
  const square = multiplyValues(distanceToOne, addValues(ONE, magnitude));
  return convertToDouble(computeSquareRoot(square));
}

function convertFromRadians(radians: Value, angleUnit: AngleUnit): Value {
  return angleUnit === "deg" ? multiplyValues(radians, DEGREES_PER_RADIAN) : radians;
}
