/** Text that is already HTML. Only `html` makes it, so whatever else reaches a page is escaped. */
class Markup {
  constructor(readonly source: string) {}
}
export type Html = Markup

export type Part = Html | string | number | null | undefined | false | readonly Part[]

function render(part: Part): string {
  if (part instanceof Markup) return part.source
  if (part === null || part === undefined || part === false) return ''
  if (typeof part === 'object') return part.map(render).join('')
  return String(part).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`)
}

/** A template tag that escapes every value, in text and in quoted attributes alike. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return new Markup(strings.map((text, position) => text + render(parts[position])).join(''))
}
