import { memo, type ReactElement } from 'react';
import type { Units } from '@/features/preferences/domain/preferences';
import { useDiary, useFormats } from '@/shared/diary/hooks';
import { refOf } from '@/shared/entries/ref';
import { IconButton } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { Row } from '@/shared/ui/Row';
import { saveOrOfferRetry, showToast } from '@/shared/ui/toast';
import { drinkStore } from '../application/drinks';
import type { Drink } from '../domain/water';
import { amountName } from './amountName';

const DrinkRow = memo(function DrinkRow({ drink, units }: { drink: Drink; units: Units }) {
  const drinks = drinkStore(useDiary());
  const formats = useFormats();
  const amount = amountName(drink.amountMl, units, formats);
  const time = formats.loggedTime(drink.loggedAt, drink.utcOffsetMin);

  async function remove(): Promise<void> {
    await drinks.remove(refOf(drink));
    showToast({
      message: `Deleted ${amount}`,
      action: { label: 'Undo', onPress: () => void saveOrOfferRetry(() => drinks.put(drink)) },
    });
  }

  return (
    <Row
      icon="water-outline"
      fill="water"
      title={amount}
      caption={time}
      trailing={
        <IconButton
          label={`Delete ${amount} at ${time}`}
          icon="trash-outline"
          onPress={() => void saveOrOfferRetry(remove)}
        />
      }
    />
  );
});

export function DrinkList({
  drinks,
  units,
}: {
  drinks: Drink[];
  units: Units;
}): ReactElement | null {
  if (drinks.length === 0) return null;
  const newestFirst = [...drinks].sort((a, b) => Date.parse(b.loggedAt) - Date.parse(a.loggedAt));
  return (
    <Card flush title="Water">
      {newestFirst.map((drink) => (
        <DrinkRow key={drink.id} drink={drink} units={units} />
      ))}
    </Card>
  );
}
