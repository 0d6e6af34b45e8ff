import * as z from 'zod/mini';
import { EXPORT_FORMAT, EXPORT_VERSION, exportSchema, type ExportedDiary } from './exportFormat';

const MAX_FILE_MB = 100;

/** Its message names the cause, for the user. */
export class ImportFileError extends Error {}

const FOREIGN = 'This file is not an export from Food Hunger Diary.';
const markSchema = z.object({ format: z.literal(EXPORT_FORMAT), version: z.optional(z.unknown()) });

const ITEM_NAMES: Record<string, string> = {
  meals: 'meal',
  notes: 'note',
  waterLogs: 'drink',
  waterGoals: 'water goal',
  reminders: 'reminder',
};

function placeOf([part, index, field]: PropertyKey[]): string {
  const item = typeof index === 'number' && `${ITEM_NAMES[String(part)]} ${index + 1}`;
  if (item) return field ? `“${String(field)}” of ${item}` : item;
  return `“${String(index ?? part)}”`;
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    const beganAsExport =
      text.startsWith('{') && (!text.endsWith('}') || text.includes(EXPORT_FORMAT));
    throw new ImportFileError(
      beganAsExport
        ? 'This file is cut off or damaged. Copy it again, or make a new export.'
        : FOREIGN,
    );
  }
}

export interface PickedFile {
  bytes: number;
  text(): Promise<string>;
}

export async function readExport(file: PickedFile): Promise<ExportedDiary> {
  if (file.bytes > MAX_FILE_MB * 1_000_000) {
    throw new ImportFileError(
      `This file is larger than ${MAX_FILE_MB} MB, the most that can be imported.`,
    );
  }
  // Trimming also takes off a byte-order mark.
  const text = (await file.text()).trim();
  if (text === '') throw new ImportFileError('This file is empty.');

  const content = parseJson(text);
  const mark = markSchema.safeParse(content);
  if (!mark.success) throw new ImportFileError(FOREIGN);
  if (Number(mark.data.version) > EXPORT_VERSION) {
    throw new ImportFileError(
      'This file is from a newer version of the app. Update the app, then import it.',
    );
  }
  if (text.includes('\ufffd')) {
    throw new ImportFileError(
      'This file was saved again in another text encoding, which spoilt some letters. Use the original export, or save it as UTF-8.',
    );
  }
  const { data, error } = exportSchema.safeParse(content);
  if (data) return data;
  throw new ImportFileError(
    `In this file, ${placeOf(error.issues[0]?.path ?? [])} is missing or not valid.`,
  );
}
