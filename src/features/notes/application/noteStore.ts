import { defineMonthStore } from '@/shared/storage/monthStore';
import { noteSchema } from '../domain/note';

export const noteStore = defineMonthStore('notes', noteSchema);
