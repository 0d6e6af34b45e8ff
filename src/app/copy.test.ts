import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import ts from 'typescript';

/** Counting, food rules, streaks, praise and blame: none of it belongs in the app's copy. */
const UNWANTED_WORDS =
  /\b(k?cal(orie)?s?|weigh\w*|kilos?|pounds|bmi|diet(s|ing)?|macros?|carbs?|portions?|streaks?|cheat\w*|guilt\w*|shame\w*|bad|good|(un)?healthy|junk|forbidden|banned|willpower|great|well done|congrat\w*|perfect|too much|should)\b/i;

const SOURCE = path.join(__dirname, '..');

/** Every string, template part and piece of JSX text in a file, with no comments or names. */
function textsOf(file) {
  const texts = [];
  const visit = (node) => {
    if (ts.isStringLiteral(node) || ts.isTemplateLiteralToken(node) || ts.isJsxText(node))
      texts.push(node.text);
    ts.forEachChild(node, visit);
  };
  visit(
    ts.createSourceFile(
      file,
      readFileSync(path.join(SOURCE, file), 'utf8'),
      ts.ScriptTarget.Latest,
    ),
  );
  return texts;
}

test('the copy holds no calories, weights, food rules, praise or blame', () => {
  const texts = readdirSync(SOURCE, { recursive: true })
    .filter((file) => /\.tsx?$/.test(file) && !/\.(test|contract)\.|testing/.test(file))
    .flatMap(textsOf);
  expect(texts).toContain('No meals logged yet today.');
  expect(texts.filter((text) => UNWANTED_WORDS.test(text))).toEqual([]);
});

test.each([
  'No calories here',
  '120 kcal',
  'Lose weight',
  'Well done!',
  'A 5-day streak',
  'a bad day',
])('"%s" would be caught', (text) => expect(text).toMatch(UNWANTED_WORDS));
