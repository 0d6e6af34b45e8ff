/** A phone's own controls handle keys and taps; only the browser's twin has work to do. */
export function installInput(): void {}
