import { useFontScale } from './useFontScale';

/** True where things that stand side by side need a line each. */
export const useLargeText = (): boolean => useFontScale() >= 1.3;
