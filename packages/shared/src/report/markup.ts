import { roundTo } from '../units';

/** HTML that is safe to insert. Only the `markup` tag can make it. */
class Markup {
  constructor(private readonly html: string) {}

  toString(): string {
    return this.html;
  }
}
export type { Markup };

export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function write(content: Content): string {
  if (content instanceof Markup) return content.toString();
  if (typeof content === 'number') return String(roundTo(content, 2));
  if (typeof content === 'string')
    return content.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
  return content ? content.map(write).join('') : '';
}

/** Tags a template of HTML. Every string that is put into it stays text. */
export const markup = (pieces: TemplateStringsArray, ...contents: Content[]) =>
  new Markup(pieces.map((piece, index) => piece + write(contents[index])).join(''));
