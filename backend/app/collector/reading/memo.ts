const MAX_REMEMBERED = 2000;
const MAX_KEY_LENGTH = 200;

/** Remembers the answers for the few spellings that a source repeats on every offer. */
export function remembered<Answer>(work: (text: string) => Answer): (text: string) => Answer {
  const answers = new Map<string, { answer: Answer }>();
  return (text) => {
    let known = answers.get(text);
    if (!known) {
      if (text.length > MAX_KEY_LENGTH) return work(text);
      if (answers.size >= MAX_REMEMBERED) answers.clear();
      const key = detached(text);
      answers.set(key, (known = { answer: work(key) }));
    }
    return known.answer;
  };
}

/** A copy of the text. V8 keeps a substring as a view, which would hold its whole chunk in memory. */
export function detached(text: string): string {
  return ` ${text}`.slice(1);
}
