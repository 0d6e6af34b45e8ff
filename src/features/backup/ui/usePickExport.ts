import { useNavigation } from '@react-navigation/native';
import { create } from 'zustand';
import { useAction, type Action } from '@/shared/ui/useAction';
import { useFiles } from '../application/files';
import type { ExportedDiary } from '../domain/exportFormat';
import { ImportFileError, readExport } from '../domain/readExport';

/** The file on its way to the Import screen. It is too large to be a route's parameter. */
export const usePickedExport = create<{ file: ExportedDiary | null }>(() => ({ file: null }));

const explain = (error: unknown): string =>
  `${error instanceof ImportFileError ? error.message : 'This file could not be opened.'} Nothing was changed.`;

/** Lets the user pick an export, and opens the Import screen on it. */
export function usePickExport(): Action<[]> {
  const files = useFiles();
  const navigation = useNavigation();
  return useAction(async () => {
    const picked = await files.pick();
    if (!picked) return;
    usePickedExport.setState({ file: await readExport(picked) });
    navigation.navigate('Import');
  }, explain);
}
