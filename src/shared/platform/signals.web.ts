export function onForeground(listener: () => void): () => void {
  const relay = (): void => (document.hidden ? undefined : listener());
  document.addEventListener('visibilitychange', relay);
  return () => document.removeEventListener('visibilitychange', relay);
}

export function onReconnect(listener: () => void): () => void {
  addEventListener('online', listener);
  return () => removeEventListener('online', listener);
}
