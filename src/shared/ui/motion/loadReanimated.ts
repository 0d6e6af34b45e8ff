/** Evaluating Reanimated is a large part of a launch, so it is loaded on first use. */
export const loadReanimated = (): typeof import('./reanimated') =>
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- see above
  require('./reanimated');
