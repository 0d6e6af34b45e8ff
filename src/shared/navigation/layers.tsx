import type { Layers } from './layerTypes';

/** A phone's own stack keeps the screens beneath, and slides one away. */
export const layers: Layers = {
  screen: { presentation: 'card' },
  // Full screen, because a sheet can be swiped away by accident and misplaces the keyboard.
  form: { presentation: 'fullScreenModal' },
  layout: ({ children }) => children,
  useLift: () => (close) => close(),
};
