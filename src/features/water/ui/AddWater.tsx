import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Units } from '@/features/preferences/domain/preferences';
import { useDiary, useFormats } from '@/shared/diary/hooks';
import { haptics } from '@/shared/platform/haptics';
import { refOf } from '@/shared/entries/ref';
import { Button } from '@/shared/ui/Button';
import { Dialog } from '@/shared/ui/Dialog';
import { Field } from '@/shared/ui/Field';
import { saveOrOfferRetry, showToast } from '@/shared/ui/toast';
import { drinkStore, newDrink } from '../application/drinks';
import { parseAmount } from '../domain/amount';
import { DRINK_ML, QUICK_AMOUNT, toMl } from '../domain/water';
import { amountName } from './amountName';

interface CustomProps {
  units: Units;
  onAdd(ml: number): void;
  onDismiss(): void;
}

function CustomAmount({ units, onAdd, onDismiss }: CustomProps): ReactElement {
  const formats = useFormats();
  const [typed, setTyped] = useState('');
  const [problem, setProblem] = useState<string>();

  function add(): void {
    const amount = parseAmount(typed, units, DRINK_ML, formats.number);
    if ('problem' in amount) return setProblem(amount.problem);
    onDismiss();
    onAdd(amount.ml);
  }

  return (
    <Dialog title="Add water" onDismiss={onDismiss}>
      <Field
        autoFocus
        label="Amount"
        hint={units}
        inputMode="decimal"
        value={typed}
        error={problem}
        onChangeText={setTyped}
        onSubmitEditing={add}
      />
      <Button label="Add" onPress={add} />
      <Button label="Cancel" variant="secondary" onPress={onDismiss} />
    </Dialog>
  );
}

export function AddWater({ units }: { units: Units }): ReactElement {
  const diary = useDiary();
  const formats = useFormats();
  const [custom, setCustom] = useState(false);

  function add(ml: number): void {
    const drinks = drinkStore(diary);
    const drink = newDrink(diary, ml);
    const undo = (): void => void saveOrOfferRetry(() => drinks.remove(refOf(drink)));
    void saveOrOfferRetry(async () => {
      await drinks.put(drink);
      haptics.tick();
      showToast({
        message: `Added ${amountName(ml, units, formats)}`,
        action: { label: 'Undo', onPress: undo },
      });
    });
  }

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        compact
        variant="water"
        icon="water-outline"
        className="grow"
        label={`+${QUICK_AMOUNT[units]} ${units}`}
        onPress={() => add(toMl(QUICK_AMOUNT[units], units))}
      />
      <Button
        compact
        variant="water"
        className="grow"
        label="+Custom"
        onPress={() => setCustom(true)}
      />
      {custom && <CustomAmount units={units} onAdd={add} onDismiss={() => setCustom(false)} />}
    </View>
  );
}
