const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** HTML that is safe to emit as it is. */
export interface Markup {
  readonly source: string;
}

type Part = string | Markup | readonly Markup[];

function sourceOf(part: Part): string {
  if (typeof part === 'string') return part.replace(/[&<>"']/g, (character) => ENTITIES[character]);
  return 'source' in part ? part.source : part.map((item) => item.source).join('');
}

/** A template tag that escapes every string put into it, so that no text can become markup by oversight. */
export function markup(fixed: TemplateStringsArray, ...parts: Part[]): Markup {
  let source = fixed[0];
  for (let index = 0; index < parts.length; index += 1) source += sourceOf(parts[index]) + fixed[index + 1];
  return { source };
}
