import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useDiary, useFormats, useToday } from '@/shared/diary/hooks';
import { useEntry } from '@/shared/storage/hooks';
import { refOf, type EntryRef } from '@/shared/entries/ref';
import { Button } from '@/shared/ui/Button';
import { Card } from '@/shared/ui/Card';
import { DeleteButton } from '@/shared/ui/DeleteButton';
import { EmptyState, Loading } from '@/shared/ui/Notice';
import { Row } from '@/shared/ui/Row';
import { Screen } from '@/shared/ui/Screen';
import { StorageNotice } from '@/shared/ui/StorageNotice';
import { Tag } from '@/shared/ui/Tag';
import { Text } from '@/shared/ui/Text';
import { mealStore } from '../application/meals';
import type { Meal } from '../domain/meal';
import {
  hungerName,
  KIND_NAMES,
  mainLabel,
  SATISFACTION_NAMES,
  TRIGGER_NAMES,
  whyLabelled,
} from '../domain/wording';
import { SATISFACTION_ICONS, TRIGGER_LOOKS } from './options';

function Labels({ meal }: { meal: Meal }): ReactElement {
  return (
    <Card>
      <View className="flex-row flex-wrap gap-2">
        <Tag label={mainLabel(meal)} fill="tint" />
        {meal.isOvereating && <Tag label="Overfull" />}
        {meal.isNoHunger && <Tag label="Without hunger" />}
        {meal.inWindow !== null && (
          <Tag label={meal.inWindow ? 'Inside window' : 'Outside window'} />
        )}
      </View>
      <Text variant="small" tone="muted">
        {whyLabelled(meal)}
      </Text>
    </Card>
  );
}

function AnswerRows({ meal }: { meal: Meal }): ReactElement {
  return (
    <Card flush title="Your answers">
      <Row
        icon="pulse-outline"
        title={hungerName(meal.hungerBefore)}
        caption="Hunger before, from 0 to 10"
      />
      <Row
        icon={SATISFACTION_ICONS[meal.satisfaction]}
        title={SATISFACTION_NAMES[meal.satisfaction]}
        caption="At the end"
      />
      <Row
        {...TRIGGER_LOOKS[meal.trigger]}
        title={TRIGGER_NAMES[meal.trigger]}
        caption="What prompted it"
      />
      {meal.closingWindow !== null && (
        <Row
          icon="hourglass-outline"
          title={meal.closingWindow ? 'Yes' : 'No'}
          caption="Eating to close the window"
        />
      )}
      {meal.whatText !== null && (
        <Row icon="chatbox-outline" title={meal.whatText} caption="What I ate" />
      )}
    </Card>
  );
}

interface Props {
  mealRef: EntryRef;
  notesOf(meal: Meal): ReactNode;
}

export function MealDetailScreen({ mealRef, notesOf }: Props): ReactElement {
  const meals = mealStore(useDiary());
  const navigation = useNavigation();
  const formats = useFormats();
  const today = useToday();
  const { entry: meal, readiness } = useEntry(meals, mealRef);

  return (
    <Screen
      back
      title={KIND_NAMES[meal?.kind ?? 'meal']}
      subtitle={
        meal
          ? `${formats.relativeDay(meal.day, today)}, ${formats.loggedTime(meal.eatenAt, meal.utcOffsetMin)}`
          : undefined
      }
    >
      <StorageNotice />
      {readiness === 'loading' && <Loading />}
      {!meal && readiness === 'ready' && (
        <EmptyState icon="restaurant-outline" message="This meal is no longer in the diary." />
      )}
      {meal && (
        <>
          <Labels meal={meal} />
          <AnswerRows meal={meal} />
          {notesOf(meal)}
          <View className="flex-row flex-wrap gap-3">
            <Button
              compact
              label="Edit"
              icon="create-outline"
              variant="secondary"
              className="grow"
              onPress={() => navigation.navigate('CheckIn', refOf(meal))}
            />
            <DeleteButton
              noun="meal"
              consequence="Its notes stay in your diary, without the link."
              remove={() => meals.remove(mealRef)}
              onDeleted={navigation.goBack}
            />
          </View>
        </>
      )}
    </Screen>
  );
}
