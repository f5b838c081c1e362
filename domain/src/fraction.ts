const DECIMAL_PATTERN = /^(-?\d+)(?:\.(\d+))?$/;

export type FractionInput = Fraction | string | number;

function getAbsoluteValue(value: bigint): bigint {
  return value < 0n ? -value : value;
}

function getGreatestCommonDivisor(first: bigint, second: bigint): bigint {
  return second === 0n ? first : getGreatestCommonDivisor(second, first % second);
}

function getPowerOfTen(exponent: number): bigint {
  return BigInt(`1${'0'.repeat(exponent)}`);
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
    const sign = denominator < 0n ? -1n : 1n;
    return new Fraction((sign * numerator) / divisor, (sign * denominator) / divisor);
  }

  /** Accepts a decimal string such as "-12.50", or an integer. */
  static from(value: FractionInput): Fraction {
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
    return Fraction.reduce(
      BigInt(integerDigits + decimalDigits),
      getPowerOfTen(decimalDigits.length),
    );
  }

  static sum(values: readonly FractionInput[]): Fraction {
    return values.reduce<Fraction>((total, value) => total.add(value), Fraction.ZERO);
  }

  static min(first: Fraction, second: FractionInput): Fraction {
    return first.isLessThan(second) ? first : Fraction.from(second);
  }

  add(value: FractionInput): Fraction {
    const other = Fraction.from(value);
    return Fraction.reduce(
      this.numerator * other.denominator + other.numerator * this.denominator,
      this.denominator * other.denominator,
    );
  }

  subtract(value: FractionInput): Fraction {
    return this.add(Fraction.from(value).multiply(-1));
  }

  multiply(value: FractionInput): Fraction {
    const other = Fraction.from(value);
    return Fraction.reduce(this.numerator * other.numerator, this.denominator * other.denominator);
  }

  divide(value: FractionInput): Fraction {
    const other = Fraction.from(value);
    return Fraction.reduce(this.numerator * other.denominator, this.denominator * other.numerator);
  }

  isZero(): boolean {
    return this.numerator === 0n;
  }

  isEqualTo(value: FractionInput): boolean {
    return this.subtract(value).isZero();
  }

  isGreaterThan(value: FractionInput): boolean {
    return this.subtract(value).numerator > 0n;
  }

  isLessThan(value: FractionInput): boolean {
    return this.subtract(value).numerator < 0n;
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
