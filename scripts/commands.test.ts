import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { pathToFileURL } from 'node:url';
import { utimesSync } from 'node:fs';
import { PROJECT_ROOT, scratchProject } from './testing/scratchProject';

const script = (name: string) => `${PROJECT_ROOT}/scripts/${name}.mjs`;
const evaluate = (name: string, call: string) => [
  '--input-type=module',
  '-e',
  `console.log(await (await import('${pathToFileURL(script(name))}')).${call})`,
];

describe('npm test', () => {
  const project = scratchProject();
  const JEST = {
    numPassedTests: 5,
    numFailedTests: 0,
    numRuntimeErrorTestSuites: 0,
    numPendingTests: 0,
    numTodoTests: 0,
  };
  const PLAYWRIGHT = { expected: 2, unexpected: 0, flaky: 0, skipped: 0 };

  /** Runs the real script over steps that only write a report and exit. */
  function runWith({ failing = '', jest = {}, playwright = {}, lockAge = 60 }) {
    const reports = {
      'test:unit': { ...JEST, ...jest },
      'test:browser': { stats: { ...PLAYWRIGHT, ...playwright } },
    };
    project.write(
      'step.js',
      `const step = process.env.npm_lifecycle_event;
       const report = ${JSON.stringify(reports)}[step];
       const file = process.argv.join(' ').split('--outputFile=')[1];
       if (report) require('fs').writeFileSync(file ?? process.env.PLAYWRIGHT_JSON_OUTPUT_FILE, JSON.stringify(report));
       process.exit(step === '${failing}' ? 1 : 0);`,
    );
    const steps = ['lint', 'types', 'test:unit', 'build', 'test:browser'];
    const scripts = Object.fromEntries(steps.map((step) => [step, 'node step.js']));
    project.write('package.json', JSON.stringify({ scripts }));
    project.write('package-lock.json', '{ "lockfileVersion": 3, "packages": {} }');
    project.write('node_modules/.package-lock.json', '{}');
    const lockTime = Date.now() / 1000 - lockAge;
    utimesSync(project.at('package-lock.json'), lockTime, lockTime);

    const { stdout, status } = project.node([script('test')], { npm_config_offline: 'true' });
    return { stdout, status, lastLine: stdout.trimEnd().split('\n').at(-1) };
  }

  test('adds up both runners, tells of skips and leaves current packages alone', () => {
    const run = runWith({ jest: { numPendingTests: 3 } });
    expect(run).toMatchObject({ status: 0, lastLine: '7 passed, 0 failed' });
    expect(run.stdout).toContain('3 skipped');
    expect(run.stdout).not.toContain('Installing');
  });

  test('installs when the lock is newer than the packages', () => {
    expect(runWith({ lockAge: -60 }).stdout).toContain('Installing');
  });

  test.each([
    [{ failing: 'lint' }, '7 passed, 1 failed'],
    [{ failing: 'build' }, '5 passed, 1 failed'],
    [{ failing: 'test:browser', playwright: { unexpected: 2 } }, '7 passed, 2 failed'],
    [
      { failing: 'test:unit', jest: { numFailedTests: 2, numRuntimeErrorTestSuites: 1 } },
      '7 passed, 3 failed',
    ],
  ])('fails with %j', (outcome, lastLine) => {
    expect(runWith(outcome)).toMatchObject({ status: 1, lastLine });
  });
});

describe('choosing a port', () => {
  const project = scratchProject();
  const occupant = createServer();
  let taken: number;
  const choose = (named: string) =>
    project.node(
      evaluate('ports', `choosePort({ setting: 'PORT', usual: ${taken}, host: '127.0.0.1' })`),
      { PORT: named, FORCE_COLOR: '0' },
    );

  beforeAll(async () => {
    await once(occupant.listen(0, '127.0.0.1'), 'listening');
    taken = (occupant.address() as AddressInfo).port;
  });
  afterAll(() => once(occupant.close(), 'close'));

  test('moves on from a usual port that is taken, and says so', () => {
    const [notice, port] = choose('').stdout.split('\n');
    expect(Number(port)).toBeGreaterThan(taken);
    expect(notice).toBe(`Port ${taken} is taken, so using ${port}.`);
  });

  test('refuses a named port that is taken, or is no port', () => {
    expect(choose(String(taken))).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(`Port ${taken} is taken`),
    });
    expect(choose('eighty').stderr).toContain('PORT is "eighty"');
  });
});

describe('finding a browser', () => {
  const project = scratchProject();
  const onPath = `bin/google-chrome${process.platform === 'win32' ? '.exe' : ''}`;
  const find = (chosen: string) =>
    project.node(evaluate('chromium', 'chromiumLaunchOptions().executablePath'), {
      PATH: project.at('bin'),
      CHROMIUM_PATH: chosen,
    });

  beforeAll(() => {
    project.write(onPath, '');
    project.write('chosen', '');
  });

  test('takes the one on PATH, unless CHROMIUM_PATH names another', () => {
    expect(find('').stdout.trim()).toBe(project.at(onPath));
    expect(find(project.at('chosen')).stdout.trim()).toBe(project.at('chosen'));
  });

  test('refuses a CHROMIUM_PATH that leads nowhere', () => {
    expect(find(project.at('gone')).stderr).toContain('gone", which does not exist');
  });
});
