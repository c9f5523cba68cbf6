import { EvaluationError } from "../EvaluationError";
import { divideValues, multiplyValues } from "./arithmetic";
import { computeIntegerPower, isOdd } from "./integerPower";
import { getRootIndex, refineRoot } from "./refineRoot";
import {
  APPROXIMATE_DIGITS,
  convertToDecimal,
  convertToInteger,
  createPowerOfTen,
  createValue,
  DOUBLE_DIGITS,
  EXACT,
  getFunctionDigits,
  getNonzeroFunctionDigits,
  isNegative,
  isZero,
  MIN_DOUBLE_EXPONENT,
  negateValue,
  ONE,
  roundValue,
  setReliableDigits,
  splitValue,
  UNIT_DENOMINATOR,
  type Value,
} from "./value";

const HALF = createValue(0.5, EXACT);
const TEN = createValue(10, EXACT);

export function computePower(base: Value, exponent: Value): Value {
  // A fractional part of an exponent above 1e50 has no effect, and it would take a long division.
  if (!isNegative(base) && isHugeFraction(exponent)) {
    const reliableDigits = Math.min(exponent.reliableDigits, APPROXIMATE_DIGITS);
    return computePower(
      base,
      createValue(convertToDecimal(exponent, APPROXIMATE_DIGITS), reliableDigits),
    );
  }
  const roundedParts = splitValue(roundValue(exponent));
  if (isZero(roundedParts.fraction)) {
    const power = computeIntegerPower(base, roundedParts.integer);
    const exponentDigits = Math.max(exponent.reliableDigits, DOUBLE_DIGITS);
    return setReliableDigits(power, Math.min(power.reliableDigits, exponentDigits));
  }
  if (isNegative(base)) throw new EvaluationError("domain");
  if (isZero(base)) return isNegative(exponent) ? divideValues(ONE, base) : base;

  // A large exponent would multiply the base's rounding error, so a double takes only the fraction.
  const { integer, fraction } =
    exponent.reliableDigits === EXACT ? roundedParts : splitValue(exponent);
  const fractionalPower = computeFractionalPower(base, fraction);
  const rootIndex = getRootIndex(exponent);
  if (rootIndex !== null) return refineRoot(fractionalPower, rootIndex, base);
  return multiplyValues(computeIntegerPower(base, integer), fractionalPower);
}

function isHugeFraction({ numerator, denominator }: Value): boolean {
  return denominator !== UNIT_DENOMINATOR && numerator.e - denominator.e > APPROXIMATE_DIGITS;
}

export function computeRoot(index: Value, radicand: Value): Value {
  if (isZero(index)) throw new EvaluationError("domain");
  if (isNegative(radicand)) {
    const integerIndex = convertToInteger(index);
    if (!integerIndex || !isOdd(integerIndex)) throw new EvaluationError("negativeRoot");
    return negateValue(computeRoot(index, negateValue(radicand)));
  }
  const root = computePower(radicand, divideValues(ONE, index));
  return setReliableDigits(root, getFunctionDigits(root));
}

export function computeSquareRoot(radicand: Value): Value {
  if (isNegative(radicand)) throw new EvaluationError("negativeRoot");
  const decimal = convertToDecimal(radicand);
  if (decimal.e < MIN_DOUBLE_EXPONENT) return computeFractionalPower(radicand, HALF);
  const root = createValue(Math.sqrt(decimal.toNumber()), getFunctionDigits(radicand));
  return refineRoot(root, 2, radicand);
}

/** `base` is positive and `exponent` is between -1 and 1. */
function computeFractionalPower(base: Value, exponent: Value): Value {
  // As a double, a power near 1e-308 would be subnormal and lose digits.
  if (isNegative(exponent)) {
    return divideValues(ONE, computeFractionalPower(base, negateValue(exponent)));
  }
  const reliableDigits = Math.min(base.reliableDigits, getNonzeroFunctionDigits(exponent));
  const decimalBase = convertToDecimal(base);

  if (decimalBase.e < MIN_DOUBLE_EXPONENT) {
    // (m·10^k)^y = m^y · 10^(k·y)
    const mantissa = createValue(
      createPowerOfTen(-decimalBase.e).times(decimalBase),
      reliableDigits,
    );
    const scaleExponent = multiplyValues(createValue(decimalBase.e, EXACT), exponent);
    return multiplyValues(
      computeFractionalPower(mantissa, exponent),
      computePower(TEN, scaleExponent),
    );
  }

  // The exponent's rounding error d scales the power by x^d ≈ 1 + d·ln(x), up to 4e-14 off 1.
  const doubleBase = decimalBase.toNumber();
  const decimalExponent = convertToDecimal(exponent);
  const doubleExponent = decimalExponent.toNumber();
  const exponentError = decimalExponent.minus(doubleExponent.toFixed(20)).toNumber();
  const power = Math.pow(doubleBase, doubleExponent);
  return createValue(power + power * exponentError * Math.log(doubleBase), reliableDigits);
}
