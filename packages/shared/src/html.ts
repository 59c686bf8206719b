import escapeHtml from 'escape-html';

/** Markup that is safe to embed. Make one with `html`, or with `new Html` for markup that no user wrote. */
export class Html {
  constructor(readonly markup: string) {}
}

type Fragment = Html | string | number | false | null | undefined | Fragment[];

function render(fragment: Fragment): string {
  if (fragment instanceof Html) return fragment.markup;
  if (Array.isArray(fragment)) return fragment.map(render).join('');
  return fragment || fragment === 0 ? escapeHtml(String(fragment)) : '';
}

/** A template tag that escapes every value, so that users' text stays text. */
export const html = (strings: TemplateStringsArray, ...values: Fragment[]) =>
  new Html(strings.map((markup, index) => markup + render(values[index])).join(''));
