import { formatMoney, parseAmount } from '@/utils/money';

test.each([
  '1200',
  '1,200',
  '1.200',
  '$1 200',
  'A$1,200.00',
  '1.200,00',
  '1200 AUD',
  '1\u202F200',
  '१२००',
  '๑๒๐๐',
  '＄１，２００',
])('parseAmount reads %s as 1200', (text) => {
  expect(parseAmount(text)).toBe(1200);
});

test.each(['320.50', '320,5'])('parseAmount reads the cents of %s', (text) => {
  expect(parseAmount(text)).toBe(320.5);
});

test.each(['', '$', 'abc', '-5', '1e3', '12,34,5', '300-350', '0.500'])(
  'parseAmount rejects "%s"',
  (text) => {
    expect(parseAmount(text)).toBeNull();
  },
);

test('formatMoney groups thousands', () => {
  expect(formatMoney(1200)).toBe('$1,200');
});

test('formatMoney shows cents as two digits', () => {
  expect(formatMoney(320.5)).toBe('$320.50');
});
