import { Decimal, type DecimalValue } from '../money';

/** Named amounts. An absent one is zero. */
export type Amounts<Name extends string, Value = Decimal> = Partial<Record<Name, Value>>;

export function mapAmounts<Name extends string, Value>(
  amounts: Amounts<Name, Value>,
  mapAmount: (amount: Value, name: Name) => Decimal,
): Amounts<Name> {
  const results: Amounts<Name> = {};
  for (const [name, amount] of Object.entries(amounts) as [Name, Value | undefined][]) {
    if (amount !== undefined) results[name] = mapAmount(amount, name);
  }
  return results;
}

export function addAmounts<Name extends string>(
  first: Amounts<Name>,
  second: Amounts<Name>,
): Amounts<Name> {
  return { ...first, ...mapAmounts(second, (amount, name) => first[name]?.plus(amount) ?? amount) };
}

export function subtractAmounts<Name extends string>(
  first: Amounts<Name>,
  second: Amounts<Name>,
): Amounts<Name> {
  return addAmounts(
    first,
    mapAmounts(second, (amount) => amount.negated()),
  );
}

/** CFF 20: up to 50 centavos round down, and 51 or more up. */
export function roundToPesos(amount: DecimalValue): Decimal {
  return new Decimal(amount).toDecimalPlaces(0, Decimal.ROUND_HALF_DOWN);
}
