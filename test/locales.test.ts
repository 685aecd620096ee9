import { ErrorCode, Language } from '@/api/generated';
import { LANGUAGES } from '@/constants/languages';
import { resources } from '@/i18n/resources';
import { CLIENT_ERROR_CODES } from '@/utils/api-error';

function listStrings(tree: object, prefix = ''): [key: string, text: string][] {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listStrings(value, `${prefix}${name}.`),
  );
}

function listPlaceholders(text: string): string {
  return [...new Set(text.match(/{{.+?}}|<\/?\w+>/g))].sort().join(' ');
}

const englishStrings = new Map(listStrings(resources.en));

describe.each(LANGUAGES.filter((language) => language !== 'en'))('%s', (language) => {
  const strings = new Map(listStrings(resources[language]));

  test('has every English key', () => {
    expect([...englishStrings.keys()].filter((key) => !strings.get(key)?.trim())).toEqual([]);
  });

  test('has no key that English lacks', () => {
    expect([...strings.keys()].filter((key) => !englishStrings.has(key))).toEqual([]);
  });

  test('has the same placeholders as English', () => {
    const mismatchedStrings = [...strings].filter(
      ([key, text]) => listPlaceholders(text) !== listPlaceholders(englishStrings.get(key) ?? ''),
    );

    expect(mismatchedStrings).toEqual([]);
  });
});

test('the app and the API have the same languages', () => {
  expect(LANGUAGES).toEqual(Object.values(Language));
});

test('every error code has a message', () => {
  const codes = [...Object.values(ErrorCode), ...CLIENT_ERROR_CODES];

  expect(codes.filter((code) => !resources.en.errors[code])).toEqual([]);
});

test('no error code has a message in two namespaces', () => {
  const codes = [...englishStrings.keys()].flatMap(
    (key) => /^\w+\.errors\.(.+)/.exec(key)?.[1] ?? [],
  );

  expect(codes.filter((code, index) => codes.indexOf(code) !== index)).toEqual([]);
});
