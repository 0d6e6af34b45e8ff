/** Text that is already markup. Anything else put into `markup` is escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

type Insert = Markup | string | number | false | undefined;

function sourceOf(insert: Insert): string {
  if (insert instanceof Markup) return insert.source;
  if (insert === false || insert === undefined) return '';
  return String(insert).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

export function markup(parts: TemplateStringsArray, ...inserts: Insert[]): Markup {
  return new Markup(parts.map((part, index) => part + sourceOf(inserts[index])).join(''));
}
