import { OperatorError } from '../../core/operator-error.ts';

export interface Link {
  url: URL;
  /** All that may be shown of it. */
  name: string;
}

export const isLink = (location: string) => /^https?:\/\//i.test(location);

/** `written` is the link as the operator wrote it, with the names of secrets in their place. */
export function parseLink(text: string, written = text): Link {
  const name = written.replace(/(?<=\/\/)[^/]*@/, '').replace(/[?#].*/s, '');
  if (!isLink(text) || !URL.canParse(text))
    throw new OperatorError('A link is not a valid URL. Percent-encode any password in it');
  return { url: new URL(text), name };
}

export function linkError({ name }: Link, problem: string): OperatorError {
  return new OperatorError(`${name} ${problem}`);
}
