import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useState, type ReactElement } from 'react';
import { Controller, useController, useForm, type Control } from 'react-hook-form';
import { View } from 'react-native';
import { useDiary, useFormats } from '@/shared/diary/hooks';
import { FormOpener } from '@/shared/forms/FormOpener';
import { KeptForm } from '@/shared/forms/KeptForm';
import type { ScreenProps } from '@/shared/navigation/routes';
import { refOf } from '@/shared/entries/ref';
import { countCharacters } from '@/shared/text/characters';
import { wallClockIn } from '@/shared/time/zone';
import { MultiChoices } from '@/shared/ui/Choices';
import { DeleteButton } from '@/shared/ui/DeleteButton';
import { Field } from '@/shared/ui/Field';
import { Sheet, SheetBar } from '@/shared/ui/Sheet';
import { Text } from '@/shared/ui/Text';
import { showToast } from '@/shared/ui/toast';
import { noteForm, saveNote, type NoteSession } from '../application/notes';
import { noteStore } from '../application/noteStore';
import {
  BODY_MAX,
  CIRCUMSTANCES_MAX,
  emotionName,
  EMOTIONS,
  noteFormSchema,
  type NoteValues,
} from '../domain/note';
import { MealLinkField } from './MealLinkField';

const resolver = zodResolver(noteFormSchema);
const EMOTION_OPTIONS = EMOTIONS.map((value) => ({ value, label: emotionName(value) }));

const TEXTS = {
  body: { label: 'What was going on?', max: BODY_MAX, multiline: true, placeholder: undefined },
  circumstances: {
    label: 'Circumstances',
    max: CIRCUMSTANCES_MAX,
    multiline: false,
    placeholder: 'Where, and with whom',
  },
};

/** Text past the limit is kept and refused on Save, so that a paste loses nothing. */
function NoteText({
  control,
  name,
}: {
  control: Control<NoteValues>;
  name: keyof typeof TEXTS;
}): ReactElement {
  const { max, ...look } = TEXTS[name];
  const formats = useFormats();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  const nearLimit = value.length > max * 0.8;
  const optional = name === 'circumstances' ? 'Optional' : undefined;
  return (
    <Field
      {...look}
      ref={ref}
      hint={
        nearLimit ? `${formats.number(countCharacters(value))} of ${formats.number(max)}` : optional
      }
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
    />
  );
}

function NoteForm({ session }: { session: NoteSession }): ReactElement {
  const diary = useDiary();
  const navigation = useNavigation();
  const form = useForm<NoteValues>({ resolver, defaultValues: session.values });
  const [deleted, setDeleted] = useState(false);
  const { control } = form;
  const { original, openedAt } = session;

  return (
    <Sheet
      top={<SheetBar title={original ? 'Note' : 'New note'} onClose={navigation.goBack} />}
      footer={
        <KeptForm
          noun="note"
          kind={noteForm}
          session={session}
          form={form}
          schema={noteFormSchema}
          onSave={(values) => saveNote(diary, session, values)}
          onSaved={() => showToast({ message: 'Note saved' })}
          done={deleted}
        />
      }
    >
      <NoteText control={control} name="body" />
      <View className="gap-1.5">
        <Text variant="label">Emotions</Text>
        <Controller
          control={control}
          name="emotions"
          render={({ field }) => (
            <MultiChoices
              label="Emotions"
              options={EMOTION_OPTIONS}
              values={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </View>
      <NoteText control={control} name="circumstances" />
      <Controller
        control={control}
        name="meal"
        render={({ field }) => (
          <MealLinkField
            around={original?.day ?? wallClockIn(diary.clock.zone(), openedAt).day}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {original && (
        <DeleteButton
          noun="note"
          remove={() => noteStore(diary).remove(refOf(original))}
          onDeleted={() => setDeleted(true)}
        />
      )}
    </Sheet>
  );
}

export function NoteEditorScreen({ route }: ScreenProps<'NoteEditor'>): ReactElement {
  const { mealId: id, mealMonth: month } = route.params ?? {};
  const kind = useMemo(
    () =>
      id && month
        ? { ...noteForm, blank: (at: number) => ({ ...noteForm.blank(at), meal: { id, month } }) }
        : noteForm,
    [id, month],
  );
  return (
    <FormOpener title="Note" kind={kind} params={route.params}>
      {(session) => <NoteForm session={session} />}
    </FormOpener>
  );
}
