import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { FlatList, View, type ListRenderItem } from 'react-native';
import { DraftOffers } from '@/shared/forms/DraftOffers';
import { Button } from '@/shared/ui/Button';
import { FloatingButton } from '@/shared/ui/FloatingButton';
import { EmptyState, Loading, Notice } from '@/shared/ui/Notice';
import { FLOATING_CLEARANCE, Header, Page } from '@/shared/ui/Screen';
import { StorageNotice } from '@/shared/ui/StorageNotice';
import { useNoteFeed } from '../application/hooks';
import { noteForm } from '../application/notes';
import type { Note } from '../domain/note';
import { NoteCard } from './NoteCard';

const renderNote: ListRenderItem<Note> = ({ item }) => (
  <View className="px-5 pt-3">
    <NoteCard note={item} />
  </View>
);

export function NotesScreen(): ReactElement {
  const navigation = useNavigation();
  const { entries, readiness, showOlder, retry } = useNoteFeed(useIsFocused());
  const header = (
    <>
      <Header title="Notes" subtitle="Thoughts, feelings and circumstances" />
      <View className="-mb-3 gap-3 px-5 pt-4">
        <StorageNotice />
        {retry && (
          <Notice kind="problem" message="Could not read your older notes.">
            <Button compact variant="secondary" label="Retry" onPress={retry} />
          </Notice>
        )}
        <DraftOffers
          kind={noteForm}
          noun="note"
          onFinish={(draftId) => navigation.navigate('NoteEditor', { draftId })}
        />
        <View />
      </View>
    </>
  );
  return (
    <Page>
      <FlatList
        data={entries}
        renderItem={renderNote}
        initialNumToRender={5}
        maxToRenderPerBatch={4}
        windowSize={5}
        onEndReached={showOlder}
        onEndReachedThreshold={1.5}
        contentContainerStyle={{ paddingBottom: FLOATING_CLEARANCE }}
        ListHeaderComponent={header}
        ListEmptyComponent={
          readiness === 'loading' ? (
            <Loading />
          ) : readiness === 'ready' ? (
            <EmptyState
              icon="document-text-outline"
              message="Write what was going on around an episode."
            />
          ) : null
        }
      />
      <FloatingButton label="New note" onPress={() => navigation.navigate('NoteEditor')} />
    </Page>
  );
}
