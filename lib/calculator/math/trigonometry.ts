import { EvaluationError } from "../EvaluationError";
import type { AngleUnit } from "../types";
import { divideValues } from "./arithmetic";
import { applyLinearNearZero } from "./linearApproximation";
import { reduceAngle } from "./reduceAngle";
import {
  convertToDouble,
  createValue,
  getAbsoluteValue,
  getNonzeroFunctionDigits,
  isNegative,
  isZero,
  negateValue,
  ONE,
  type Value,
} from "./value";

export function computeSine(angle: Value, angleUnit: AngleUnit): Value {
  if (isNegative(angle)) return negateValue(computeSine(negateValue(angle), angleUnit));
  const { quadrant, offset } = reduceAngle(angle, angleUnit);
  return computeQuadrantSine(quadrant, offset);
}

export function computeCosine(angle: Value, angleUnit: AngleUnit): Value {
  const { quadrant, offset } = reduceAngle(getAbsoluteValue(angle), angleUnit);
  return computeQuadrantSine((quadrant + 1) % 4, offset);
}

export function computeTangent(angle: Value, angleUnit: AngleUnit): Value {
  if (isNegative(angle)) return negateValue(computeTangent(negateValue(angle), angleUnit));
  const { quadrant, offset } = reduceAngle(angle, angleUnit);
  const offsetTangent = applyLinearNearZero(Math.tan, offset);
  if (quadrant % 2 === 0) return offsetTangent;
  if (isZero(offset)) throw new EvaluationError("undefinedTangent");
  return negateValue(divideValues(ONE, offsetTangent));
}

/** Returns sin(`quadrant`·π/2 + `offset`). */
function computeQuadrantSine(quadrant: number, offset: Value): Value {
  const sine =
    quadrant % 2 === 0
      ? applyLinearNearZero(Math.sin, offset)
      : createValue(Math.cos(convertToDouble(offset)), getNonzeroFunctionDigits(offset));
  return quadrant < 2 ? sine : negateValue(sine);
}
