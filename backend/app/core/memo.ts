const MAX_REMEMBERED = 20_000;
const MAX_KEY_LENGTH = 200;

/** A copy of the text. V8 keeps a substring as a view, which would hold its whole chunk in memory. */
export function detached(text: string): string {
  return ` ${text}`.slice(1);
}

/** Remembers recent answers, since spellings, names and house numbers recur from offer to offer. */
export function memoize<Answer>(work: (text: string) => Answer): (text: string) => Answer {
  const answers = new Map<string, { answer: Answer }>();
  return (text) => {
    let known = answers.get(text);
    if (!known) {
      const key = detached(text);
      if (key.length > MAX_KEY_LENGTH) return work(key);
      if (answers.size >= MAX_REMEMBERED) answers.clear();
      answers.set(key, (known = { answer: work(key) }));
    }
    return known.answer;
  };
}
