import { fixture } from '@testing/backups';
import { ImportFileError, readExport } from './readExport';

const SAMPLE = fixture('export-sample.json');
const read = (text) => readExport({ bytes: text.length, text: async () => text });

function edited(change) {
  const content = JSON.parse(SAMPLE);
  change(content);
  return JSON.stringify(content);
}

const rewritten = (replace) => JSON.stringify(JSON.parse(SAMPLE, replace));
const eachObject = (change) =>
  rewritten((_key, value) => (value?.constructor === Object ? change(value) : value));

const FOREIGN = 'This file is not an export from Food Hunger Diary.';
const CUT_OFF = 'This file is cut off or damaged. Copy it again, or make a new export.';

test.each([
  ['nothing', '', 'This file is empty.'],
  ['only white space', '\ufeff \r\n', 'This file is empty.'],
  ['an empty object', '{}', FOREIGN],
  ['null', 'null', FOREIGN],
  ['a table', 'date,meal\n2026-03-09,soup', FOREIGN],
  ['a picture', '\ufffdPNG\r\n\u001a\n', FOREIGN],
  ['another app’s export', '{"format":"mood-diary","version":9}', FOREIGN],
  ['half an export', SAMPLE.slice(0, SAMPLE.length / 2), CUT_OFF],
  ['a newer version', '{"format":"food-hunger-diary","version":2}', 'from a newer version'],
  ['no version', edited((file) => delete file.version), '“version” is missing or not valid'],
  ['no meals', edited((file) => delete file.meals), '“meals” is missing or not valid'],
  ['hunger 11', edited((file) => (file.meals[1].hungerBefore = 11)), '“hungerBefore” of meal 2'],
  ['30 February', edited((file) => (file.notes[0].day = '2026-02-30')), '“day” of note 1'],
  [
    'a time without a zone',
    edited((file) => (file.waterLogs[0].loggedAt = '2026-11-03T08:00:00')),
    '“loggedAt” of drink 1',
  ],
  [
    'a time that the store could not read back',
    edited((file) => (file.meals[0].eatenAt = '9999-12-31T23:00:00-05:00')),
    '“eatenAt” of meal 1',
  ],
  ['a fast of 24 hours', edited((file) => (file.user.fastHours = 24)), '“fastHours” is missing'],
  [
    'letters in another encoding',
    Buffer.from(SAMPLE.replace('soup', 'Käse'), 'latin1').toString(),
    'save it as UTF-8',
  ],
])('a file with %s is refused with its cause', async (_name, text, message) => {
  const error = await read(text).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(ImportFileError);
  expect(error.message).toContain(message);
});

test('an export reads as cut off wherever it is cut', async () => {
  const messages = new Set();
  for (let length = 1; length < SAMPLE.trim().length; length += 1) {
    messages.add(await read(SAMPLE.slice(0, length)).catch(({ message }) => message));
  }
  expect([...messages]).toEqual([CUT_OFF]);
});

test('a file over 100 MB is refused without being read', async () => {
  const text = jest.fn(async () => SAMPLE);
  await expect(readExport({ bytes: 100_000_001, text })).rejects.toThrow('larger than 100 MB');
  expect(text).not.toHaveBeenCalled();
  expect((await readExport({ bytes: 100_000_000, text })).meals).toHaveLength(2);
});

test.each([
  ['a byte-order mark', `\ufeff${SAMPLE}`],
  ['Windows line ends', SAMPLE.replaceAll('\n', '\r\n')],
  ['another key order', eachObject((value) => Object.fromEntries(Object.entries(value).reverse()))],
  ['unknown keys', eachObject((value) => ({ ...value, comment: 'kept by hand' }))],
  ['nulls left out', rewritten((_key, value) => value ?? undefined)],
  ['times with an offset', SAMPLE.replaceAll('16:00:00.000Z', '17:00:00+01:00')],
])('a file with %s reads the same', async (_name, text) => {
  expect(await read(text)).toEqual(await read(SAMPLE));
});

test('an optional text that is blank or absent reads as none', async () => {
  const { meals, notes } = await read(
    edited((file) => {
      file.meals[0].whatText = '';
      delete file.meals[1].whatText;
      file.notes[0].circumstances = ' ';
    }),
  );
  expect([meals[0].whatText, meals[1].whatText, notes[0].circumstances]).toEqual([
    null,
    null,
    null,
  ]);
});
