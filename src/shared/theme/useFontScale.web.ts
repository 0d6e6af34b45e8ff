let scale: number | undefined;

/** Text is sized in rem, so the browser's text size plays the part of the phone's. */
export const useFontScale = (): number =>
  (scale ??= parseFloat(getComputedStyle(document.documentElement).fontSize) / 16);
