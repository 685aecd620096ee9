import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { LANGUAGES } from '@/constants/languages';
import { resources } from '@/i18n/resources';

const PHRASE_TABLE_PATH = join(
  __dirname,
  '../server/internal/translation/phrases/quick_replies.csv',
);

const [header = [], ...rows] = readFileSync(PHRASE_TABLE_PATH, 'utf8')
  .trim()
  .split(/\r?\n/)
  .map((line) => line.split('|'));

test.each(LANGUAGES)('the %s quick replies equal the server phrase table', (language) => {
  const columnIndex = header.indexOf(language);
  const expected = Object.fromEntries(rows.map((row) => [row[0], row[columnIndex]]));

  const actual = Object.fromEntries(
    Object.entries(resources[language].chat.quickReplies).flatMap(([role, replies]) =>
      Object.entries(replies).map(([name, text]) => [`${role}.${name}`, text]),
    ),
  );

  expect(actual).toEqual(expected);
});
