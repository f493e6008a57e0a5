import * as z from 'zod';

/** Reads a decimal comma as well as a point. A blank is null, and anything else unreadable is NaN. */
export function numberOf(typed: string): number | null {
  const text = typed.trim().replace(',', '.');
  if (text === '') {
    return null;
  }
  return /^-?\d+\.?\d*$/.test(text) ? Number(text) : NaN;
}

export function textOf(value: number | null | undefined): string {
  return String(value ?? '');
}

/** One of the API's number fields, as a form holds it: in a text input. */
export function typedNumber<Field extends z.ZodType>(field: Field) {
  return z.preprocess(numberOf, field);
}

/** A price has at most two decimals, so a mark before three digits groups thousands: `1.200` is 1200. */
export function priceOf(typed: string): number | null {
  return numberOf(typed.replace(/[.,\s](?=\d{3}(\D|$))/g, ''));
}
