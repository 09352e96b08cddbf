export type QuantityUnit = 's' | 'min' | 'm';

const SECONDS_PER_MINUTE = 60;

const unitPatterns: Record<QuantityUnit, RegExp> = {
  s: /\s*(s|secs?|seconds?)$/,
  min: /\s*(m|mins?|minutes?|')$/,
  m: /\s*(m|metres?|meters?)$/,
};

/**
 * Parses a typed whole number, with or without its `unit`. Seconds may also be
 * typed as "1:30" or "2 min". Returns undefined for anything else.
 */
export function parseQuantity(
  text: string,
  unit?: QuantityUnit,
): number | undefined {
  const input = text.trim().toLowerCase();
  const digits = unit ? input.replace(unitPatterns[unit], '') : input;
  if (/^\d+$/.test(digits)) {
    return Number(digits);
  }
  if (unit !== 's') {
    return undefined;
  }
  const clockMatch = /^(\d+):([0-5]\d)$/.exec(digits);
  if (clockMatch) {
    return Number(clockMatch[1]) * SECONDS_PER_MINUTE + Number(clockMatch[2]);
  }
  const minutes = parseQuantity(input, 'min');
  return minutes === undefined ? undefined : minutes * SECONDS_PER_MINUTE;
}
