import { act, screen } from '@testing-library/react-native';
import { cssToReactNativeRuntimeOptions } from 'nativewind/dist/metro/common';
import { execFileSync } from 'node:child_process';
import { Platform } from 'react-native';
import {
  colorScheme,
  getWarnings,
  registerCSS,
  setupAllComponents,
} from 'react-native-css-interop/test';
import { choose, openTab, press, renderApp } from '@testing/renderApp';
import { palettes, typefaces } from '@/shared/theme/tokens';

// Other screen tests leave class names alone. This one compiles them, as Metro does for a phone.
const css = execFileSync(
  process.execPath,
  [require.resolve('tailwindcss/lib/cli.js'), '--input', 'src/app/global.css', '--no-autoprefixer'],
  { env: { ...process.env, NATIVEWIND_OS: Platform.OS }, encoding: 'utf8', stdio: 'pipe' },
);

beforeEach(() => {
  setupAllComponents();
  registerCSS(css, { ...cssToReactNativeRuntimeOptions, inlineRem: 16 });
});

const sameColor = (hex) => hex.toLowerCase();

test('class names become the theme’s sizes and colours, in light and dark', async () => {
  await renderApp();
  const empty = () => screen.getByText('No meals logged yet today.');
  expect(empty()).toHaveStyle({
    fontFamily: typefaces.regular,
    fontSize: 14,
    lineHeight: 20,
    color: sameColor(palettes.light.muted),
  });
  expect(screen.getByRole('button', { name: '+250 ml' })).toHaveStyle({
    minHeight: 44,
    borderRadius: 16,
    backgroundColor: sameColor(palettes.light['water-tint']),
  });

  act(() => colorScheme.set('dark'));
  expect(empty()).toHaveStyle({ color: sameColor(palettes.dark.muted) });
});

test('no screen uses a class that a phone cannot draw', async () => {
  const log = jest.spyOn(console, 'log');
  await renderApp();
  await press('Log eating');
  await choose('Hunger 2, barely hungry');
  await choose('Overfull');
  await choose('Stress');
  expect(screen.getByRole('radio', { name: 'Stress' })).toHaveStyle({
    flexBasis: '30%',
    backgroundColor: sameColor(palettes.light.tint),
  });
  await press('Save');
  await press('Add note');
  await press('Close');
  for (const tab of ['Notes', 'Calendar', 'Insights', 'Settings']) await openTab(tab);
  await press('See plans');
  expect([...getWarnings()]).toEqual([]);
  // NativeWind logs when a changed class makes it remount a view.
  expect(log).not.toHaveBeenCalled();
});
