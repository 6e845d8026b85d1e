import type { Dispatcher } from 'undici';
import { OperatorError } from '../../core/operator-error.ts';

function isOwnSite(target: URL, home: URL): boolean {
  return target.origin === home.origin || (!home.port && target.origin === `https://${home.host}`);
}

/** Headers arrive as Latin-1, but sites write a link in one as UTF-8. */
export const asLink = (header: string) => Buffer.from(header, 'latin1').toString();

function withUtf8Location(handler: Dispatcher.DispatchHandler): Dispatcher.DispatchHandler {
  return {
    onRequestStart: (...event) => handler.onRequestStart?.(...event),
    onResponseStart(controller, status, headers, message) {
      if (typeof headers.location === 'string') headers.location = asLink(headers.location);
      handler.onResponseStart?.(controller, status, headers, message);
    },
    onResponseData: (...event) => handler.onResponseData?.(...event),
    onResponseEnd: (...event) => handler.onResponseEnd?.(...event),
    onResponseError: (...event) => handler.onResponseError?.(...event),
  };
}

interface HopRules {
  home: URL;
  mayRedirectTo: string[];
  headers: Record<string, string>;
  /** Headers for the source's own site alone. */
  secrets: Record<string, string>;
  onHop: (url: URL) => void;
}

/** Sees the first request and each one that a redirect leads to, and keeps them to the allowed sites. */
export function eachHop(rules: HopRules): Dispatcher.DispatcherComposeInterceptor {
  const { home, mayRedirectTo, headers, secrets, onHop } = rules;
  return (dispatch) => (options, handler) => {
    const url = new URL(new URL(options.origin ?? home).origin + options.path);
    const isOwn = isOwnSite(url, home);
    if (!isOwn && !mayRedirectTo.includes(url.origin)) {
      throw new OperatorError(
        `redirects to another site, ${url.origin}. Use that address, or list it under mayRedirectTo in the sources file`,
      );
    }
    onHop(url);
    return dispatch(
      { ...options, headers: { ...headers, ...(isOwn && secrets) } },
      withUtf8Location(handler),
    );
  };
}
