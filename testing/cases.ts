import worked from './fixtures/cases.json';

/** The worked examples of one kind ("window", "trial"…), as rows for `test.each`. */
export function casesOf(kind) {
  const rows = worked.cases
    .filter(({ id }) => id.startsWith(`${kind}-`))
    .flatMap(({ why, checks }) =>
      checks.map(({ input, expect }, index) => [`${why} (${index + 1})`, input, expect]),
    );
  if (rows.length === 0) throw new Error(`No worked examples of the kind "${kind}"`);
  return rows;
}
