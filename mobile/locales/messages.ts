import { numberText, type Language } from '@kvartal/shared';
import { SERVER_MESSAGES } from './ru/server-messages';

const NUMBER = /\d+(?:,\d{3})*/g;

/** A schema's or the server's sentence in the user's language; undefined if it is a new one. */
export function knownMessage(message: string, language: Language): string | undefined {
  if (language === 'en') return message;
  const key = message.replace(NUMBER, '#');
  if (!Object.hasOwn(SERVER_MESSAGES, key)) return undefined;
  const numbers = message.match(NUMBER) ?? [];
  return SERVER_MESSAGES[key]?.replace(/#/g, () =>
    numberText(Number(numbers.shift()?.replaceAll(',', '')), language),
  );
}
