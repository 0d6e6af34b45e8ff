import { existsSync, mkdirSync, readFileSync, rmSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { installIfNeeded, runShell } from './commands.mjs';

/** @typedef {{ passed: number, failed: number, skipped: number }} Counts */

const REPORTS = 'node_modules/.cache/test-reports';
const JEST_REPORT = `${REPORTS}/jest.json`;
const PLAYWRIGHT_REPORT = `${REPORTS}/playwright.json`;
const NO_TESTS = { passed: 0, failed: 0, skipped: 0 };

/** @returns {Counts} */
function jestCounts() {
  if (!existsSync(JEST_REPORT)) return NO_TESTS;
  const report = JSON.parse(readFileSync(JEST_REPORT, 'utf8'));
  return {
    passed: report.numPassedTests,
    failed: report.numFailedTests + report.numRuntimeErrorTestSuites,
    skipped: report.numPendingTests + report.numTodoTests,
  };
}

/** @returns {Counts} */
function playwrightCounts() {
  if (!existsSync(PLAYWRIGHT_REPORT)) return NO_TESTS;
  const { stats } = JSON.parse(readFileSync(PLAYWRIGHT_REPORT, 'utf8'));
  return { passed: stats.expected, failed: stats.unexpected + stats.flaky, skipped: stats.skipped };
}

const total = { passed: 0, failed: 0 };
/** @type {string[]} */
const summary = [];

/**
 * @param {string} name
 * @param {string} commandLine
 * @param {() => Counts} [readCounts]
 * @returns {boolean} Whether the step succeeded.
 */
function runStep(name, commandLine, readCounts = () => NO_TESTS) {
  console.log(`\n== ${name}`);
  const startedAt = Date.now();
  const succeeded = runShell(commandLine);
  const seconds = Math.round((Date.now() - startedAt) / 1000);
  const { passed, failed, skipped } = readCounts();

  total.passed += passed;
  // A step that breaks counts as a failure, so the last line never reads as a pass.
  total.failed += Math.max(failed, succeeded ? 0 : 1);
  const skips = skipped > 0 ? `, ${skipped} skipped` : '';
  summary.push(`${name}: ${succeeded ? 'ok' : 'FAILED'} (${seconds} s${skips})`);
  return succeeded;
}

installIfNeeded();
rmSync(REPORTS, { recursive: true, force: true });
mkdirSync(REPORTS, { recursive: true });
process.env.PLAYWRIGHT_JSON_OUTPUT_FILE = PLAYWRIGHT_REPORT;
// Jest keeps one core free, which on a two-core machine would halve its speed.
const workers = Math.max(2, availableParallelism() - 1);

runStep('Lint', 'npm run -s lint');
runStep('Types', 'npm run -s types');
runStep(
  'Unit tests',
  `npm run -s test:unit -- --maxWorkers=${workers} --json --outputFile=${JEST_REPORT}`,
  jestCounts,
);
if (runStep('Build', 'npm run -s build')) {
  runStep('Browser tests', 'npm run -s test:browser -- --reporter=list,json', playwrightCounts);
} else {
  summary.push('Browser tests: not run, since they need the build');
}

console.log(`\n${summary.join('\n')}\n\n${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
