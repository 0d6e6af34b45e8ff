import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { memo, useCallback, useRef, type ReactElement } from 'react';
import { useForm, type DefaultValues, type UseFormReturn } from 'react-hook-form';
import type { ScrollView } from 'react-native';
import { useDiary } from '@/shared/diary/hooks';
import { FormOpener } from '@/shared/forms/FormOpener';
import { KeptForm } from '@/shared/forms/KeptForm';
import type { FormParams } from '@/shared/navigation/routes';
import { haptics } from '@/shared/platform/haptics';
import { AfterFirstFrame } from '@/shared/ui/AfterFirstFrame';
import { Choices } from '@/shared/ui/Choices';
import { Sheet, SheetBar } from '@/shared/ui/Sheet';
import { checkInForm, saveMeal, type CheckInSession } from '../application/meals';
import { checkInSchema, checkTime, type CheckIn, type CheckInValues } from '../domain/checkIn';
import type { Meal } from '../domain/meal';
import { Extras, ScaleHint, WindowQuestion } from './FollowUps';
import { HungerScale } from './HungerScale';
import { SATISFACTION_OPTIONS, TRIGGER_OPTIONS } from './options';
import { Question } from './Question';
import { WhenField } from './WhenField';

const resolver = zodResolver(checkInSchema);
const TITLE = 'Check in';

interface Saved {
  /** Called once the meal is written. */
  onSaved(meal: Meal): void;
}

interface BodyProps extends Saved {
  session: CheckInSession;
  form: UseFormReturn<CheckInValues, unknown, CheckIn>;
}

/** Memoised: `useForm` redraws its owner on mount and on a refused Save, and each field follows itself. */
const CheckInBody = memo(function CheckInBody({ session, form, onSaved }: BodyProps) {
  const diary = useDiary();
  const navigation = useNavigation();
  const scroll = useRef<ScrollView>(null);
  const { control } = form;
  const scrollTo = useCallback(
    (y: number) => scroll.current?.scrollTo({ y: Math.max(0, y - 12), animated: false }),
    [],
  );

  async function save(checkIn: CheckIn): Promise<Meal | null> {
    if (checkTime(checkIn.eatenAt, session, diary.clock.now())) {
      scrollTo(0);
      form.setFocus('eatenAt');
      return null;
    }
    const meal = await saveMeal(diary, session, checkIn);
    haptics.saved();
    return meal;
  }

  return (
    <Sheet
      scrollRef={scroll}
      top={
        <SheetBar title={session.original ? 'Edit check-in' : TITLE} onClose={navigation.goBack} />
      }
      footer={
        <KeptForm
          noun="check-in"
          kind={checkInForm}
          session={session}
          form={form}
          schema={checkInSchema}
          onSave={save}
          onSaved={onSaved}
        />
      }
    >
      <WhenField control={control} session={session} />
      <Question
        control={control}
        scrollTo={scrollTo}
        name="hungerBefore"
        title="How hungry were you before?"
        missing="Choose how hungry you were."
      >
        {(answer) => <HungerScale {...answer} />}
      </Question>
      <AfterFirstFrame>
        <Question
          control={control}
          scrollTo={scrollTo}
          name="satisfaction"
          title="How did you feel at the end?"
          missing="Choose how you felt at the end."
        >
          {(answer) => <Choices {...answer} look="tile" options={SATISFACTION_OPTIONS} />}
        </Question>
        <Question
          control={control}
          scrollTo={scrollTo}
          name="trigger"
          title="What prompted you to eat?"
          missing="Choose what prompted you to eat."
        >
          {(answer) => <Choices {...answer} look="tile" options={TRIGGER_OPTIONS} />}
        </Question>
        <ScaleHint control={control} />
        <WindowQuestion control={control} original={session.original} />
        <Extras control={control} />
      </AfterFirstFrame>
    </Sheet>
  );
});

function CheckInForm(props: Omit<BodyProps, 'form'>): ReactElement {
  const form = useForm<CheckInValues, unknown, CheckIn>({
    resolver,
    defaultValues: props.session.values as DefaultValues<CheckInValues>,
  });
  return <CheckInBody {...props} form={form} />;
}

export function CheckInScreen({
  params,
  onSaved,
}: Saved & { params: FormParams | undefined }): ReactElement {
  return (
    <FormOpener title={TITLE} kind={checkInForm} params={params}>
      {(session) => <CheckInForm session={session} onSaved={onSaved} />}
    </FormOpener>
  );
}
