const DECIMAL_PATTERN = /^(-?\d+)(?:\.(\d+))?$/;

export type FractionInput = Fraction | string | number;

function getAbsoluteValue(value: bigint): bigint {
  return value < 0n ? -value : value;
}

function getGreatestCommonDivisor(first: bigint, second: bigint): bigint {
  while (second !== 0n) {
    [first, second] = [second, first % second];
  }
  return first;
}

const powersOfTen: bigint[] = [];

function getPowerOfTen(exponent: number): bigint {
  return (powersOfTen[exponent] ??= BigInt(`1${'0'.repeat(exponent)}`));
}

/** An exact rational number. Money, hours and rates never pass through a float. */
export class Fraction {
  static readonly ZERO = new Fraction(0n, 1n);

  private constructor(
    private readonly numerator: bigint,
    private readonly denominator: bigint,
  ) {}

  private static reduce(numerator: bigint, denominator: bigint): Fraction {
    if (denominator === 0n) {
      throw new RangeError(`Division by zero: numerator=${numerator}`);
    }
    const divisor = getGreatestCommonDivisor(
      getAbsoluteValue(numerator),
      getAbsoluteValue(denominator),
    );
    const signedDivisor = denominator < 0n ? -divisor : divisor;
    return new Fraction(numerator / signedDivisor, denominator / signedDivisor);
  }

  /** As `from`, for an operand: reducing is the slow step, and the result is reduced anyway. */
  private static fromUnreduced(value: FractionInput): Fraction {
    if (value instanceof Fraction) {
      return value;
    }
    if (typeof value === 'number') {
      return new Fraction(BigInt(value), 1n);
    }
    const match = DECIMAL_PATTERN.exec(value);
    if (!match) {
      throw new RangeError(`Expected a decimal string: value="${value}"`);
    }
    const [, integerDigits = '', decimalDigits = ''] = match;
    return new Fraction(BigInt(integerDigits + decimalDigits), getPowerOfTen(decimalDigits.length));
  }

  /** Accepts a decimal string such as "-12.50", or an integer. */
  static from(value: FractionInput): Fraction {
    const fraction = Fraction.fromUnreduced(value);
    return typeof value === 'string'
      ? Fraction.reduce(fraction.numerator, fraction.denominator)
      : fraction;
  }

  /** Adds over the least common denominator, and reduces once. */
  static sum(values: readonly FractionInput[]): Fraction {
    let numerator = 0n;
    let denominator = 1n;
    for (const value of values) {
      const term = Fraction.fromUnreduced(value);
      if (denominator % term.denominator !== 0n) {
        const factor = term.denominator / getGreatestCommonDivisor(denominator, term.denominator);
        numerator *= factor;
        denominator *= factor;
      }
      numerator += term.numerator * (denominator / term.denominator);
    }
    return Fraction.reduce(numerator, denominator);
  }

  static min(first: Fraction, second: FractionInput): Fraction {
    return first.isLessThan(second) ? first : Fraction.from(second);
  }

  add(value: FractionInput): Fraction {
    const other = Fraction.fromUnreduced(value);
    return Fraction.reduce(
      this.numerator * other.denominator + other.numerator * this.denominator,
      this.denominator * other.denominator,
    );
  }

  subtract(value: FractionInput): Fraction {
    const other = Fraction.fromUnreduced(value);
    return this.add(new Fraction(-other.numerator, other.denominator));
  }

  multiply(value: FractionInput): Fraction {
    const other = Fraction.fromUnreduced(value);
    return Fraction.reduce(this.numerator * other.numerator, this.denominator * other.denominator);
  }

  divide(value: FractionInput): Fraction {
    const other = Fraction.fromUnreduced(value);
    return Fraction.reduce(this.numerator * other.denominator, this.denominator * other.numerator);
  }

  isZero(): boolean {
    return this.numerator === 0n;
  }

  /** Has the sign of `this` minus `value`, because denominators are positive. */
  private compareTo(value: FractionInput): bigint {
    const other = Fraction.fromUnreduced(value);
    return this.numerator * other.denominator - other.numerator * this.denominator;
  }

  isEqualTo(value: FractionInput): boolean {
    return this.compareTo(value) === 0n;
  }

  isGreaterThan(value: FractionInput): boolean {
    return this.compareTo(value) > 0n;
  }

  isLessThan(value: FractionInput): boolean {
    return this.compareTo(value) < 0n;
  }

  /** Rounds half-up; ties move away from zero. */
  round(decimalPlaces: number): Fraction {
    return Fraction.from(this.toFixed(decimalPlaces));
  }

  /** Rounds half-up to exactly `decimalPlaces` decimals: "7.50". */
  toFixed(decimalPlaces: number): string {
    const scaledNumerator = getAbsoluteValue(this.numerator) * getPowerOfTen(decimalPlaces);
    const rounded = (2n * scaledNumerator + this.denominator) / (2n * this.denominator);
    const digits = rounded.toString().padStart(decimalPlaces + 1, '0');
    const sign = this.numerator < 0n && rounded > 0n ? '-' : '';
    if (decimalPlaces === 0) {
      return sign + digits;
    }
    return `${sign}${digits.slice(0, -decimalPlaces)}.${digits.slice(-decimalPlaces)}`;
  }

  /** Rounds half-up to at most `maxDecimalPlaces` decimals, without trailing zeros: "7.5". */
  toDecimalString(maxDecimalPlaces: number): string {
    const fixed = this.toFixed(maxDecimalPlaces);
    return fixed.includes('.') ? fixed.replace(/\.?0+$/, '') : fixed;
  }

  /** An approximation for drawing bars and charts. Never use it for a figure. */
  toNumber(): number {
    return Number(this.toFixed(6));
  }
}
