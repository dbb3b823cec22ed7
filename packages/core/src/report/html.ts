/** Markup that `html` inserts without escaping. */
export class HtmlFragment {
  constructor(readonly markup: string) {}
}

export type HtmlContent = string | number | HtmlFragment | null | undefined | false | HtmlContent[];

function serializeContent(content: HtmlContent): string {
  if (content instanceof HtmlFragment) return content.markup;
  if (Array.isArray(content)) return content.map(serializeContent).join('');
  if (content === null || content === undefined || content === false) return '';
  return String(content).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** Template tag that escapes every interpolated string. */
export function html(literals: TemplateStringsArray, ...contents: HtmlContent[]): HtmlFragment {
  return new HtmlFragment(literals.map((literal, index) => literal + serializeContent(contents[index])).join(''));
}
