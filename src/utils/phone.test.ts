import { toInternationalPhone, updatePhoneText } from '@/utils/phone';

test.each([
  '0491 570 110',
  '491570110',
  '+61 0491 570 110',
  '\u202A+61491570110\u202C',
  '०४९१५७०११०',
  '（0491）570-110',
])('toInternationalPhone normalises the Australian number %s', (text) => {
  expect(toInternationalPhone({ country: 'AU', text })).toBe('+61491570110');
});

test('a typed country code overrides the selected country', () => {
  expect(toInternationalPhone({ country: 'AU', text: '+1 201 555 0123' })).toBe('+12015550123');
});

test.each(['0061491570110', '+52 1 55 1234 5678'])(
  'the international form %s reaches the server as typed',
  (text) => {
    expect(toInternationalPhone({ country: 'AU', text })).toBe(text);
  },
);

test('an extension is kept, so that the server refuses it', () => {
  expect(toInternationalPhone({ country: 'AU', text: '0491570110 ext 2' })).toBe(
    '+61 0491570110 ext 2',
  );
});

test('an autofilled international number selects its country', () => {
  const actual = updatePhoneText({ country: 'AU', text: '' }, '+1 201 555 0123');

  expect(actual).toEqual({ country: 'US', text: '2015550123' });
});
