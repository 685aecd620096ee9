import { normalizeTypedNumber } from '@/utils/digits';

const CURRENCY_MARKS = /aud|au?\$|\$/gi;
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}([,.\s'’])\d{3}(?:\2\d{3})*)(?:[.,](\d{0,2}))?$/;

/**
 * Formats Australian dollars as `$1,200` or `$1,200.50` in every language, which is how users
 * see them on leases and receipts.
 */
export function formatMoney(amount: number): string {
  const fractionDigits = Number.isInteger(amount) ? 0 : 2;
  const formattedAmount = amount.toLocaleString('en-AU', {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  });
  return `$${formattedAmount}`;
}

/**
 * Parses a typed amount of dollars. A separator before three digits groups thousands; before one
 * or two digits it marks cents. Returns null if `text` is not an amount.
 */
export function parseAmount(text: string): number | null {
  const normalizedText = normalizeTypedNumber(text).replace(CURRENCY_MARKS, '').trim();
  const [, dollars, , cents] = AMOUNT_PATTERN.exec(normalizedText) ?? [];
  if (dollars === undefined) return null;
  return Number(`${dollars.replace(/\D/g, '')}.${cents || '0'}`);
}
