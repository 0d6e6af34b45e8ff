import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { mealStore } from '@/features/meals/application/meals';
import { newestMealFirst } from '@/features/meals/domain/meal';
import { TRIGGER_NAMES } from '@/features/meals/domain/wording';
import { TRIGGER_LOOKS } from '@/features/meals/ui/options';
import { useDiary, useFormats, useToday } from '@/shared/diary/hooks';
import { useEntries } from '@/shared/storage/hooks';
import { refOf, type EntryRef } from '@/shared/entries/ref';
import { shiftDay, type Day } from '@/shared/time/day';
import { Button } from '@/shared/ui/Button';
import { Dialog } from '@/shared/ui/Dialog';
import { EmptyState } from '@/shared/ui/Notice';
import { Pager } from '@/shared/ui/Pager';
import { Row } from '@/shared/ui/Row';
import { StorageNotice } from '@/shared/ui/StorageNotice';
import { Text } from '@/shared/ui/Text';
import { mealName, useLinkedMealName } from './mealName';

const DAYS_PER_PAGE = 2;

interface PickerProps {
  /** The day of the note, where the list starts. */
  around: Day;
  onChange(meal: EntryRef | null): void;
}

function MealPicker({
  around,
  onChange,
  onDismiss,
}: PickerProps & { onDismiss(): void }): ReactElement {
  const formats = useFormats();
  const today = useToday();
  const [last, setLast] = useState(around);
  const first = shiftDay(last, 1 - DAYS_PER_PAGE);
  const { entries, readiness } = useEntries(mealStore(useDiary()), first, last);
  return (
    <Dialog title="Link a meal" onDismiss={onDismiss}>
      <Pager
        unit="days"
        title={`${formats.date(first, 'short')} – ${formats.date(last, 'short')}`}
        hasNext={last < today}
        onStep={(step) => setLast(shiftDay(last, step * DAYS_PER_PAGE))}
      />
      <StorageNotice />
      {entries.length === 0 && readiness === 'ready' && (
        <EmptyState icon="restaurant-outline" message="No meals on these days." />
      )}
      <View className="-mx-4">
        {[...entries].sort(newestMealFirst).map((meal) => (
          <Row
            key={meal.id}
            {...TRIGGER_LOOKS[meal.trigger]}
            title={mealName(meal, formats, today)}
            caption={meal.whatText ?? TRIGGER_NAMES[meal.trigger]}
            onPress={() => {
              onChange(refOf(meal));
              onDismiss();
            }}
          />
        ))}
      </View>
      <Button label="Cancel" variant="secondary" onPress={onDismiss} />
    </Dialog>
  );
}

export function MealLinkField({
  value,
  ...picker
}: PickerProps & { value: EntryRef | null }): ReactElement {
  const [picking, setPicking] = useState(false);
  const name = useLinkedMealName(value);
  return (
    <View className="gap-1.5">
      <Text variant="label">Linked meal</Text>
      <View className="flex-row flex-wrap items-center justify-between">
        <Button
          compact
          variant="tinted"
          icon="link-outline"
          label={name ?? 'Link a meal'}
          onPress={() => setPicking(true)}
        />
        {name !== null && (
          <Button variant="quiet" label="Unlink" onPress={() => picker.onChange(null)} />
        )}
      </View>
      {picking && <MealPicker {...picker} onDismiss={() => setPicking(false)} />}
    </View>
  );
}
