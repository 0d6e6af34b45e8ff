import { fireEvent, screen } from '@testing-library/react-native';
import { selectionAsync } from 'expo-haptics';
import { allEntries, logDrink } from '@testing/entries';
import { choose, openTab, press, renderApp, settle, typeInto } from '@testing/renderApp';
import { preferencesCell } from '@/features/preferences/application/preferences';
import { drinkStore } from '../application/drinks';

const shows = (label) => expect(screen.getByLabelText(label)).toBeOnTheScreen();
const amounts = async ({ workspace }) =>
  (await allEntries(drinkStore(workspace().diary))).map(({ amountMl }) => amountMl);

async function setGoal(amount, unit) {
  await openTab('Settings');
  await press('Water goal and units');
  if (unit) await choose(unit);
  if (amount) await typeInto('Daily water goal', amount);
  await press('Save');
}

test('eight fast taps are eight drinks, and one undo takes the tick away', async () => {
  await renderApp();
  const button = screen.getByRole('button', { name: '+250 ml' });
  for (let tap = 0; tap < 8; tap += 1) fireEvent.press(button);
  await settle();
  shows('Water: 2,000 of 2,000 ml');
  expect(selectionAsync).toHaveBeenCalledTimes(8);
  await press('Undo');
  shows('Water: 1,750 of 2,000 ml');
  await openTab('Calendar');
  shows('March 9, no meals');

  await openTab('Today');
  await press('+250 ml');
  await openTab('Calendar');
  shows('March 9, no meals, water goal met');
});

test('the total starts again at local midnight while the app stays open', async () => {
  const { device } = await renderApp({
    now: '2026-03-31T21:58:00Z',
    zone: 'Europe/Berlin',
    prepare: (diary) => logDrink(diary, 1750),
  });
  shows('Water: 1,750 of 2,000 ml');
  device.setTime('2026-03-31T22:01:00Z');
  await settle(60_000);
  await press('+250 ml');
  shows('Water: 250 of 2,000 ml');
  await openTab('Calendar');
  await press('Previous month');
  await press('March 31, no meals');
  shows('Water: 1,750 of 2,000 ml');
});

test('in ounces, a goal of 83.2 and a drink of 16 are stored as 2,461 and 473 ml', async () => {
  const app = await renderApp();
  await setGoal('83.2', 'Fluid ounces (oz)');
  await openTab('Today');
  await press('+Custom');
  await typeInto('Amount', '0');
  await press('Add');
  expect(screen.getByText('Enter an amount from 0.1 to 67.6 oz.')).toBeOnTheScreen();
  await typeInto('Amount', '16');
  await press('Add');
  await press('+8 oz');
  shows('Water: 24 of 83 oz');
  expect(await amounts(app)).toEqual([473, 237]);
  const { value } = await preferencesCell(app.workspace().diary).read();
  expect(value.waterGoals).toEqual([{ fromDay: '2026-03-09', goalMl: 2461, units: 'oz' }]);

  await setGoal(null, 'Millilitres (ml)');
  await openTab('Today');
  shows('Water: 710 of 2,461 ml');
});

test('a raised goal leaves last week’s ticks, and a goal out of range is refused', async () => {
  async function prepare(diary) {
    for (const day of ['02', '09']) {
      diary.setTime(`2026-03-${day}T12:00:00Z`);
      await logDrink(diary, 2000);
    }
  }
  await renderApp({ prepare });
  await setGoal('5001');
  expect(screen.getByText('Enter an amount from 500 to 5,000 ml.')).toBeOnTheScreen();
  await typeInto('Daily water goal', '3,000');
  await press('Save');
  await openTab('Calendar');
  shows('March 9, no meals');
  await press('March 2, no meals, water goal met');
  shows('Water: 2,000 of 2,000 ml');
});

test('a drink that could not be saved is not counted, and Retry adds it once', async () => {
  const app = await renderApp();
  app.device.keyValue.capacity = 0;
  await press('+250 ml');
  expect(screen.getByText(/^Not saved. This device has no storage space/)).toBeOnTheScreen();
  shows('Water: 0 of 2,000 ml');
  app.device.keyValue.capacity = Infinity;
  await press('Retry');
  expect(await amounts(app)).toEqual([250]);
});
