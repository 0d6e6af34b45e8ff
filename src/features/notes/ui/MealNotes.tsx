import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { Meal } from '@/features/meals/domain/meal';
import { monthOf } from '@/shared/time/day';
import { Button } from '@/shared/ui/Button';
import { useNotesOn } from '../application/hooks';
import { NoteCard } from './NoteCard';

/** The notes section of Meal Detail. */
export function MealNotes({ meal }: { meal: Meal }): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      {useNotesOn(meal).map((note) => (
        <NoteCard key={note.id} note={note} hideMeal />
      ))}
      <Button
        label="Add note"
        icon="add"
        onPress={() =>
          navigation.navigate('NoteEditor', { mealId: meal.id, mealMonth: monthOf(meal.day) })
        }
      />
    </>
  );
}
