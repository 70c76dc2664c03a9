import { escape } from 'es-toolkit/string';

/** XML or HTML in which all text is escaped. */
export interface Markup {
  source: string;
}

export type MarkupContent =
  string | number | null | Markup | readonly MarkupContent[];

/** Control characters, lone surrogates, U+FFFE and U+FFFF. XML 1.0 has no escape for them. */
const INVALID_CHARACTER_PATTERN =
  /[^\t\n\r\u0020-\uD7FF\uE000-\uFFFD\u{10000}-\u{10FFFF}]/gu;

function serializeContent(content: MarkupContent): string {
  if (content === null) {
    return '';
  }
  if (typeof content !== 'object') {
    return escape(String(content).replace(INVALID_CHARACTER_PATTERN, ''));
  }
  return 'source' in content
    ? content.source
    : content.map(serializeContent).join('');
}

/** A template tag that escapes every value except the result of another `markup` template. */
export function markup(
  literals: TemplateStringsArray,
  ...values: MarkupContent[]
): Markup {
  return {
    source: literals
      .map(
        (literal, index) => literal + serializeContent(values[index] ?? null),
      )
      .join(''),
  };
}
