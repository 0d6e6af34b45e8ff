import { screen } from '@testing-library/react-native';
import {
  choose,
  CREDENTIALS,
  openTab,
  pickTime,
  press,
  renderApp,
  typeInto,
} from '@testing/renderApp';

test('a new user signs up, skips onboarding and logs a meal', async () => {
  await renderApp({ signedIn: false });
  await press('New here? Sign up');
  await typeInto('E-mail', CREDENTIALS.email);
  await typeInto('Password', CREDENTIALS.password);
  await press('Create account');
  await press('Skip');
  await press('Skip');
  expect(
    screen.getByText(/trial lasts 7 days.*Nothing is charged automatically/),
  ).toBeOnTheScreen();
  await press('Skip');
  expect(screen.getByText('No meals logged yet today.')).toBeOnTheScreen();

  await press('Log eating');
  await choose('Hunger 7, hungry');
  await choose('Satisfied');
  await choose('Physical hunger');
  await press(/Change day or time/);
  await pickTime('Time', '08:15');
  await press('Save');
  expect(screen.getByLabelText('1 mindful, 0 automatic')).toBeOnTheScreen();
  expect(screen.getByText('08:15 · Physical hunger')).toBeOnTheScreen();
});

test.each(['Notes', 'Calendar', 'Insights', 'Settings'])('the %s tab opens', async (name) => {
  await renderApp();
  await openTab(name);
  expect(screen.getByRole('heading', { name })).toBeOnTheScreen();
  expect(screen.getByRole('tab', { name })).toBeSelected();
});
