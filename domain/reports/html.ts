/** Markup that `html` built, and so is safe to insert as it stands. */
export class Markup {
  constructor(readonly source: string) {}
}

type HtmlValue = string | number | false | Markup | readonly Markup[];

function serializeValue(value: HtmlValue): string {
  if (value === false) return '';
  if (value instanceof Markup) return value.source;
  if (typeof value === 'object') return value.map(serializeValue).join('');
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string. `false` inserts nothing. */
export function html(parts: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  return new Markup(
    parts.map((part, index) => part + serializeValue(values[index] ?? false)).join(''),
  );
}
