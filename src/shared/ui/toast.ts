import { create } from 'zustand';
import { explainFailure } from '@/shared/storage/storageError';

export interface Toast {
  message: string;
  action?: { label: string; onPress(): void };
}

export const useShownToast = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the toast that is showing. */
export const showToast = (toast: Toast): void => useShownToast.setState({ toast });
export const hideToast = (): void => useShownToast.setState({ toast: null });

/** Runs a change that has no form of its own, and offers Retry if it fails. */
export async function saveOrOfferRetry(save: () => Promise<unknown>): Promise<void> {
  try {
    await save();
  } catch (error) {
    showToast({
      message: `Not saved. ${explainFailure(error)}`,
      action: { label: 'Retry', onPress: () => void saveOrOfferRetry(save) },
    });
  }
}
