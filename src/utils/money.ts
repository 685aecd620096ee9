import { normalizeTypedNumber } from '@/utils/digits';

// Hermes builds a native formatter for each `toLocaleString` call, which slows scrolling.
const DOLLAR_FORMAT = new Intl.NumberFormat('en-AU');
const CENT_FORMAT = new Intl.NumberFormat('en-AU', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

const CURRENCY_MARKS = /aud|au?\$|\$/gi;
const AMOUNT_PATTERN = /^(\d+|[1-9]\d{0,2}([,.\s'’])\d{3}(?:\2\d{3})*)(?:[.,](\d{0,2}))?$/;

/**
 * Formats Australian dollars as `$1,200` or `$1,200.50` in every language, which is how users
 * see them on leases and receipts.
 */
export function formatMoney(amount: number): string {
  return `$${(Number.isInteger(amount) ? DOLLAR_FORMAT : CENT_FORMAT).format(amount)}`;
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
