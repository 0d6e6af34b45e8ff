import { casesOf } from '@testing/cases';
import { GOAL_ML } from '@/features/preferences/domain/preferences';
import { createFormats } from '@/shared/time/formats';
import { parseAmount } from './amount';
import { DRINK_ML, fromMl, toMl, waterDay } from './water';

const writerFor = (locale) => createFormats({ locale, uses24Hours: true, firstWeekday: 1 }).number;
const drink = (typed, units) => parseAmount(typed, units, DRINK_ML, writerFor('en-US'));
const goal = (typed, units) => parseAmount(typed, units, GOAL_ML, writerFor('en-US'));

test.each(casesOf('water'))('%s', (_why, { goalMl, units, drinksOz }, expected) => {
  const drinks = drinksOz.map((ounces) => ({ amountMl: toMl(ounces, 'oz') }));
  const { total, goal: goalOz, met } = waterDay(drinks, { goalMl, units });
  expect({
    eachMl: drinks[0].amountMl,
    totalMl: drinks.reduce((sum, { amountMl }) => sum + amountMl, 0),
    shownOz: total,
    goalOz,
    met,
  }).toEqual(expected);
});

test('in millilitres the goal is met at the goal, and not one short of it', () => {
  const met = (amountMl) => waterDay([{ amountMl }], { goalMl: 2000, units: 'ml' }).met;
  expect([met(1999), met(2000)]).toEqual([false, true]);
});

test.each([
  ['250', 'ml', 250],
  ['  250 ML ', 'ml', 250],
  ['+250', 'ml', 250],
  ['1', 'ml', 1],
  ['2000', 'ml', 2000],
  ['1,000', 'ml', 1000],
  ['1.000', 'ml', 1000],
  ['1\u202f000', 'ml', 1000],
  ['1’000', 'ml', 1000],
  ['237.5', 'ml', 238],
  ['２５０', 'ml', 250],
  ['٢٥٠', 'ml', 250],
  ['0,5 l', 'ml', 500],
  ['8 fl oz', 'ml', 237],
  ['8,5', 'oz', 251],
  ['8.5', 'oz', 251],
  ['.5', 'oz', 15],
  ['16', 'oz', 473],
  ['330 ml', 'oz', 330],
])('a drink typed as "%s" with %s chosen is %i ml', (typed, units, ml) => {
  expect(drink(typed, units)).toEqual({ ml });
});

test.each(['0', '-5', '2001', '', 'a glass', '1e3', '0x10', '1,2,3', '9'.repeat(30)])(
  'a drink of "%s" is refused with the allowed range',
  (typed) => {
    expect(drink(typed, 'ml')).toEqual({ problem: 'Enter an amount from 1 to 2,000 ml.' });
  },
);

test.each([
  ['1.5', 'ml', 'That looks like litres. In millilitres it is 1,500.'],
  ['0,250', 'ml', 'That looks like litres. In millilitres it is 250.'],
  ['1.0', 'ml', 'That looks like litres. In millilitres it is 1,000.'],
  ['8.500', 'oz', '“8.500” can be read in two ways. Use at most two decimals.'],
  ['68', 'oz', 'Enter an amount from 0.1 to 67.6 oz.'],
])('"%s" with %s chosen is not guessed at', (typed, units, problem) => {
  expect(drink(typed, units)).toEqual({ problem });
});

test('a goal runs from 500 to 5,000 ml, and the ends that the message names are accepted', () => {
  expect(goal('499', 'ml')).toEqual({ problem: 'Enter an amount from 500 to 5,000 ml.' });
  expect(goal('170', 'oz')).toEqual({ problem: 'Enter an amount from 17 to 169 oz.' });
  expect([goal('500', 'ml'), goal('5,000', 'ml'), goal('17', 'oz'), goal('169', 'oz')]).toEqual(
    [500, 5000, 503, 4998].map((ml) => ({ ml })),
  );
});

test.each(['en-US', 'de-DE', 'de-CH', 'fr-FR', 'hi-IN', 'ar-EG', 'fa-IR', 'bn-BD', 'mr-IN'])(
  'a goal reads back as the field writes it in %s',
  (locale) => {
    const write = writerFor(locale);
    expect(parseAmount(write(2500), 'ml', GOAL_ML, write)).toEqual({ ml: 2500 });
    expect(parseAmount(write(fromMl(2461, 'oz')), 'oz', GOAL_ML, write)).toEqual({ ml: 2461 });
  },
);
