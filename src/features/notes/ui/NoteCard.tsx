import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { useFormats, useToday } from '@/shared/diary/hooks';
import { refOf } from '@/shared/entries/ref';
import { clipCharacters } from '@/shared/text/characters';
import { shadows } from '@/shared/theme/tokens';
import { Icon } from '@/shared/ui/Icon';
import { Tag } from '@/shared/ui/Tag';
import { Text } from '@/shared/ui/Text';
import { emotionName, linkedMealRef, type Note } from '../domain/note';
import { useLinkedMealName } from './mealName';

/** More than four lines hold. Laying out all of a long note would slow the list. */
const PREVIEW_LENGTH = 400;

interface Props {
  note: Note;
  /** Under its meal, a note need not name it. */
  hideMeal?: boolean;
}

export const NoteCard = memo(function NoteCard({ note, hideMeal }: Props) {
  const navigation = useNavigation();
  const formats = useFormats();
  const day = formats.relativeDay(note.day, useToday());
  const meal = useLinkedMealName(hideMeal ? null : linkedMealRef(note));
  const preview = clipCharacters(note.body, PREVIEW_LENGTH);
  return (
    <Pressable
      role="button"
      accessibilityHint="Opens the note"
      onPress={() => navigation.navigate('NoteEditor', refOf(note))}
      style={shadows.card}
      className="gap-2 rounded-row bg-card p-4 active:opacity-70"
    >
      <Text variant="caption" tone="muted">
        {`${day}, ${formats.loggedTime(note.createdAt, note.utcOffsetMin)}`}
      </Text>
      <Text variant="small" numberOfLines={4}>
        {preview === note.body ? preview : `${preview}…`}
      </Text>
      {note.emotions.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {note.emotions.map((emotion) => (
            <Tag key={emotion} label={emotionName(emotion)} fill="lilac" />
          ))}
        </View>
      )}
      {meal !== null && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="link-outline" size={16} color="accent" />
          <Text variant="caption" tone="accent" className="flex-1">
            {meal}
          </Text>
        </View>
      )}
    </Pressable>
  );
});
