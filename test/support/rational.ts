/** BigInt fractions: a reference that shares no code or library with the evaluator. */
export interface Rational {
  numerator: bigint;
  /** Positive. */
  denominator: bigint;
}

export function createRational(numerator: bigint, denominator: bigint = 1n): Rational {
  return denominator < 0n
    ? { numerator: -numerator, denominator: -denominator }
    : { numerator, denominator };
}

export function parseRational(literal: string): Rational {
  const [mantissa = "", exponent = "0"] = literal.split("E");
  const [integerDigits = "", fractionDigits = ""] = mantissa.split(".");
  const coefficient = createRational(BigInt(integerDigits + fractionDigits));
  return scaleRational(coefficient, Number(exponent) - fractionDigits.length);
}

export function addRationals(left: Rational, right: Rational): Rational {
  return createRational(
    left.numerator * right.denominator + right.numerator * left.denominator,
    left.denominator * right.denominator,
  );
}

export function negateRational({ numerator, denominator }: Rational): Rational {
  return createRational(-numerator, denominator);
}

export function multiplyRationals(left: Rational, right: Rational): Rational {
  return createRational(left.numerator * right.numerator, left.denominator * right.denominator);
}

/** `base` must not be 0 if the integer `exponent` is negative. */
export function raiseRational({ numerator, denominator }: Rational, exponent: number): Rational {
  if (exponent < 0) return raiseRational(createRational(denominator, numerator), -exponent);
  return createRational(numerator ** BigInt(exponent), denominator ** BigInt(exponent));
}

/** Returns `value`·10^`exponent`. */
export function scaleRational(value: Rational, exponent: number): Rational {
  return multiplyRationals(value, raiseRational(createRational(10n), exponent));
}

export function isAboveMaxMagnitude({ numerator, denominator }: Rational): boolean {
  return (numerator < 0n ? -numerator : numerator) > denominator * 10n ** 308n;
}

/** Returns `value` as a stored result: 28 significant digits, half-up, and 0 below 1e-308. */
export function formatRational(value: Rational): string {
  if (value.numerator === 0n) return "0";
  if (value.numerator < 0n) return `-${formatRational(negateRational(value))}`.replace(/^-0$/, "0");

  const scale = 30 + String(value.denominator).length;
  const quotient = String((value.numerator * 10n ** BigInt(scale)) / value.denominator);
  const rounded = String((BigInt(quotient.slice(0, 29)) + 5n) / 10n);
  const exponent = quotient.length - scale - 1 + (rounded.length - 28);
  return exponent < -308 ? "0" : formatDigits(rounded.replace(/0+$/, ""), exponent);
}

function formatDigits(digits: string, exponent: number): string {
  if (exponent < -6 || exponent > 20) {
    return `${formatDigits(digits, 0)}E${exponent > 0 ? "+" : ""}${exponent}`;
  }
  if (exponent < 0) return `0.${"0".repeat(-exponent - 1)}${digits}`;
  if (digits.length <= exponent + 1) return digits.padEnd(exponent + 1, "0");
  return `${digits.slice(0, exponent + 1)}.${digits.slice(exponent + 1)}`;
}
