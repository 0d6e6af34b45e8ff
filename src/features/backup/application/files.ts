import { createServiceContext } from '@/shared/diary/serviceContext';
import type { PickedFile } from '../domain/readExport';

export interface Files {
  /** Writes a JSON file and hands it to the share sheet, or downloads it. */
  share(name: string, text: string): Promise<void>;
  /** Null if the user picks nothing. */
  pick(): Promise<PickedFile | null>;
  /** Removes the copies that sharing and picking leave behind. */
  sweep(): Promise<void>;
}

export const [FilesProvider, useFiles] = createServiceContext<Files>('files');
