import { Decimal } from "decimal.js";
import * as fc from "fast-check";

import { ANGLE_UNITS, type AngleUnit, type EvaluationErrorCode } from "@/lib/calculator/types";

/** One call on literal operands, with its value from decimal.js's series, which use no double. */
export interface FunctionCall {
  expression: string;
  angleUnit: AngleUnit;
  computeReference: () => Decimal | EvaluationErrorCode;
  /** Whether the operand is a radian angle below 1,000 that is k·π/2 to 15 digits. */
  isNearRightAngle?: boolean;
}

const Reference = Decimal.clone({ precision: 60 });
const AngleReference = Decimal.clone({ precision: 400 });
const HALF_PI = AngleReference.acos(0);

/** Up to 20 significant digits, with an exponent in the given range. */
function createMagnitude(min: number, max: number): fc.Arbitrary<string> {
  return fc
    .tuple(
      fc.bigInt(1n, 10n ** 20n - 1n),
      fc.integer({ min: 1, max: 20 }),
      fc.integer({ min, max }),
    )
    .map(([digits, digitCount, exponent]) => {
      const text = String(digits).slice(0, digitCount);
      return `${text[0]}.${text.slice(1)}E${exponent}`;
    });
}

function addSign(magnitude: fc.Arbitrary<string>): fc.Arbitrary<string> {
  return fc.tuple(fc.constantFrom("", "-"), magnitude).map((parts) => parts.join(""));
}

/** Literals of at most 26 digits that are close to a value of `center`. */
function createNeighbor(center: fc.Arbitrary<Decimal.Value>): fc.Arbitrary<string> {
  return fc
    .tuple(center, addSign(createMagnitude(-20, -1)))
    .map(([value, offset]) => Reference.add(value, offset).toSD(26).toFixed());
}

const angleUnit = fc.constantFrom(...ANGLE_UNITS);
const nearOne = createNeighbor(fc.constant(1));
const ordinary = createMagnitude(-3, 3);
const positive = fc.oneof(ordinary, nearOne, createMagnitude(-400, 307));
const angle = addSign(
  fc.oneof(
    ordinary,
    createMagnitude(-300, 307),
    fc.nat(100).map((multiple) => String(15 * multiple)),
    createNeighbor(fc.integer({ min: 1, max: 20 }).map((multiple) => 90 * multiple)),
    createNeighbor(fc.integer({ min: 1, max: 900 }).map((multiple) => HALF_PI.times(multiple))),
  ),
);

function computeTrigReference(
  name: string,
  operand: string,
  unit: AngleUnit,
): Decimal | EvaluationErrorCode {
  const rightAngle = unit === "deg" ? new AngleReference(90) : HALF_PI;
  const remainder = AngleReference.mod(operand, rightAngle.times(4));
  const radians = new Reference(remainder.div(rightAngle).times(HALF_PI)).toSD();
  const isRightAngle = remainder.mod(rightAngle).isZero();
  const sine = isRightAngle ? radians.sin().round() : radians.sin();
  if (name === "sin") return sine;
  const cosine = isRightAngle ? radians.cos().round() : radians.cos();
  if (name === "cos") return cosine;
  return cosine.isZero() ? "undefinedTangent" : sine.div(cosine);
}

function isNearRightAngle(operand: string): boolean {
  const radians = new AngleReference(operand);
  return (
    radians.abs().lessThan(1000) && radians.toNearest(HALF_PI).toSD(15).equals(radians.toSD(15))
  );
}

const trigCall = fc
  .tuple(fc.constantFrom("sin", "cos", "tan"), angle, angleUnit)
  .map(([name, operand, unit]): FunctionCall => ({
    expression: `${name}(${operand})`,
    angleUnit: unit,
    computeReference: () => computeTrigReference(name, operand, unit),
    isNearRightAngle: unit === "rad" && isNearRightAngle(operand),
  }));

const inverseTrigCall = fc
  .tuple(
    fc.constantFrom("asin", "acos", "atan"),
    addSign(fc.oneof(createMagnitude(-2, -1), positive)),
    angleUnit,
  )
  .map(([name, operand, unit]): FunctionCall => ({
    expression: `${name}(${operand})`,
    angleUnit: unit,
    computeReference: () => {
      const radians = new Reference(operand)[name]();
      if (radians.isNaN()) return "inverseTrigRange";
      return unit === "deg" ? radians.times(90).div(HALF_PI) : radians;
    },
  }));

function createCall(expression: string, computeReference: () => Decimal): FunctionCall {
  return { expression, angleUnit: "deg", computeReference };
}

const unaryCall = fc
  .tuple(fc.constantFrom("ln", "log", "sqrt"), positive)
  .map(([name, operand]) =>
    createCall(`${name}(${operand})`, () => new Reference(operand)[name]()),
  );

const exponent = addSign(createMagnitude(-3, 2));

function createPowerCall([base, power]: [string, string]): FunctionCall {
  return createCall(`${base}^${power}`, () => Reference.pow(base, power));
}

export const functionCall: fc.Arbitrary<FunctionCall> = fc.oneof(
  { weight: 3, arbitrary: trigCall },
  { weight: 3, arbitrary: inverseTrigCall },
  { weight: 3, arbitrary: unaryCall },
  { weight: 2, arbitrary: fc.tuple(positive, exponent).map(createPowerCall) },
  { weight: 1, arbitrary: fc.tuple(nearOne, addSign(createMagnitude(0, 22))).map(createPowerCall) },
  {
    weight: 1,
    arbitrary: exponent.map((power) => createCall(`e^${power}`, () => Reference.exp(power))),
  },
  {
    weight: 1,
    arbitrary: fc
      .tuple(exponent, positive)
      .map(([index, radicand]) =>
        createCall(`(${index})root(${radicand})`, () =>
          Reference.pow(radicand, Reference.div(1, index)),
        ),
      ),
  },
);
