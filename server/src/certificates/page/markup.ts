/** HTML that is safe to send. Any other text that joins it is escaped. */
export class Markup {
  constructor(readonly source: string) {}
}

type Part = string | number | Markup | Part[];

function sourceOf(part: Part): string {
  if (Array.isArray(part)) {
    return part.map(sourceOf).join('');
  }
  return part instanceof Markup
    ? part.source
    : String(part).replace(/[&<>"']/g, sign => `&#${sign.charCodeAt(0)};`);
}

export function html(template: TemplateStringsArray, ...parts: Part[]): Markup {
  return new Markup(String.raw({ raw: template }, ...parts.map(sourceOf)));
}
