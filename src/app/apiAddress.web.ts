/** The sign-in server serves the web build itself. In development it has a port of its own. */
export const apiAddress = (port?: string): string =>
  port ? `${location.protocol}//${location.hostname}:${port}` : location.origin;
