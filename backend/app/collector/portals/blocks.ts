import type { Page } from './page.ts';

const BLOCK_WORDS =
  /captcha|капч|доступ (?:\S+ ){0,3}(?:ограничен|запрещ|заблокир)|вы (?:не )?(?:ро)?бот|подозрительн\S+ (?:трафик|активност|запрос)|проверка браузера|access denied|403 forbidden|not a robot|just a moment|attention required|checking your browser/i;
const CHALLENGE_PATH = /(?:^|[/_-])(?:show)?captcha(?:[/._-]|$)|^\/(?:blocked|xpvnsulc)\b/i;

/** An ordinary page may have a captcha on its contact form, but it has much else to say too. */
const MAX_BLOCK_TEXT = 500;

/** Asked only of a page that has no offers. */
export function isBlockPage({ title, opening, hasCaptcha }: Page): boolean {
  if (BLOCK_WORDS.test(title)) return true;
  return opening.length < MAX_BLOCK_TEXT && (hasCaptcha || BLOCK_WORDS.test(opening));
}

/** Whether a redirect to this link is a block. */
export const isChallenge = ({ pathname }: URL) => CHALLENGE_PATH.test(pathname);
