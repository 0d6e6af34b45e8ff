/** Milliseconds since 1970, which is also how the database holds every time. */
export type Clock = () => number;
