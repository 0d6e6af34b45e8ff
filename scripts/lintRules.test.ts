import { scratchProject } from './testing/scratchProject';

const DIRECTION = 'import/no-restricted-paths';
const PACKAGE = 'no-restricted-imports';
const RETURN_TYPE = '@typescript-eslint/explicit-function-return-type';
const importOf = (module: string) => `export { value } from '${module}';`;
const rawImport = (name: string) =>
  `import { ${name} } from 'react-native';\nexport default ${name};`;

const TARGETS = [
  'app/root',
  'shared/storage/store',
  'shared/time/days',
  'features/today/ui/screen',
  'features/calendar/ui/screen',
  'features/meals/domain/rules',
  'features/meals/application/store',
  'features/meals/infrastructure/picker.ios',
  'features/notes/domain/rules',
  'features/fasting/domain/rules',
  'features/subscription/domain/rules',
  'features/preferences/domain/rules',
];

/** A folder in `src`, what a file there holds, and the rule that it breaks. */
const REFUSED = [
  ['shared/time', importOf('@/features/meals/domain/rules'), DIRECTION],
  ['shared/time', importOf('@/app/root'), DIRECTION],
  ['features/today/ui', importOf('@/app/root'), DIRECTION],
  ['features/today/ui', importOf('@/features/calendar/ui/screen'), DIRECTION],
  ['features/meals/ui', importOf('@/features/today/ui/screen'), DIRECTION],
  ['features/meals/ui', importOf('../../notes/domain/rules'), DIRECTION],
  ['features/water/ui', importOf('@/features/meals/infrastructure/picker'), DIRECTION],
  ['features/reminders/ui', importOf('@/features/subscription/domain/rules'), DIRECTION],
  ['features/preferences/ui', importOf('@/features/meals/domain/rules'), DIRECTION],
  ['features/unplaced/ui', importOf('@/features/meals/domain/rules'), DIRECTION],
  ['features/meals/ui', importOf('@testing/helper'), DIRECTION],
  ['features/meals/domain', importOf('../application/store'), DIRECTION],
  ['features/notes/domain', importOf('@/features/meals/application/store'), DIRECTION],
  ['features/meals/domain', importOf('@/shared/storage/store'), DIRECTION],
  ['features/meals/domain', "export { useState } from 'react';", PACKAGE],
  ['features/meals/domain', "export * from '@react-native-async-storage/async-storage';", PACKAGE],
  ['features/meals/ui', rawImport('Text'), PACKAGE],
  ['app', rawImport('TextInput'), PACKAGE],
  ['shared/time', 'export function one() { return 1; }', RETURN_TYPE],
  ['shared/time', 'export const one = () => 1;', RETURN_TYPE],
  ['shared/time', 'export const one: any = 1;', '@typescript-eslint/no-explicit-any'],
  ['shared/time', "export default require('./days');", '@typescript-eslint/no-require-imports'],
];

const ALLOWED = [
  ['app', "export default require('@/features/today/ui/screen');"],
  ['features/calendar/ui', importOf('@/features/today/ui/screen')],
  ['features/today/ui', importOf('@/features/subscription/domain/rules')],
  ['features/notes/ui', importOf('@/features/meals/infrastructure/picker')],
  ['features/meals/domain', importOf('@/features/fasting/domain/rules')],
  ['features/meals/domain', importOf('@/shared/time/days')],
  ['features/water/ui', importOf('@/features/preferences/domain/rules')],
  ['features/meals/ui', rawImport('View')],
  ['shared/ui', rawImport('Text')],
  ['shared/time', 'export const doubled = [1].map((n) => n * 2);'],
];

const project = scratchProject();
const cases = [...REFUSED, ...ALLOWED];
const fileFor = (folder: string, code: string) =>
  `src/${folder}/case${cases.findIndex((each) => each[0] === folder && each[1] === code)}.ts`;
let results: { filePath: string; messages: { ruleId: string }[] }[];

const rulesBrokenBy = (file: string) =>
  results.find(({ filePath }) => filePath === project.at(file))?.messages.map((m) => m.ruleId);

beforeAll(() => {
  project.copy('package.json', 'eslint.config.js', 'tsconfig.json');
  project.linkPackages();
  for (const target of TARGETS) project.write(`src/${target}.ts`, 'export const value = 1;');
  for (const [folder, code] of cases) project.write(fileFor(folder, code), code);
  project.write('testing/helper.ts', 'export const value = 1;');
  project.write('src/shared/hen.ts', "import { egg } from './egg';\nexport const hen = [egg];");
  project.write(
    'src/shared/egg.ts',
    "import { hen } from '@/shared/hen';\nexport const egg = [hen];",
  );
  project.write(
    'src/features/meals/domain/rules.test.ts',
    `${importOf('@/features/today/ui/screen')}\nexport const one = () => 1;`,
  );
  const { stdout, stderr } = project.node([
    'node_modules/eslint/bin/eslint.js',
    '-f',
    'json',
    'src',
  ]);
  if (!stdout) throw new Error(stderr);
  results = JSON.parse(stdout);
}, 180_000);

test.each(REFUSED)('in %s, lint refuses: %s', (folder, code, rule) => {
  expect(rulesBrokenBy(fileFor(folder, code))).toEqual([rule]);
});

test.each(ALLOWED)('in %s, lint allows: %s', (folder, code) => {
  expect(rulesBrokenBy(fileFor(folder, code))).toEqual([]);
});

test('lint refuses a cycle', () => {
  expect(rulesBrokenBy('src/shared/hen.ts')).toEqual(['import/no-cycle']);
});

test('a test may import across features and leave out return types', () => {
  expect(rulesBrokenBy('src/features/meals/domain/rules.test.ts')).toEqual([]);
});
