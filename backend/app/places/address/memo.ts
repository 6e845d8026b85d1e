const MEMO_SIZE = 20_000;

/** A copy of the text that lets go of the feed chunk which V8 keeps alive behind a substring. */
export const detached = (text: string) => Buffer.from(text).toString();

/** Remembers recent answers, since names and house numbers recur from offer to offer. */
export function remembering<Value extends object | string>(compute: (text: string) => Value) {
  const memo = new Map<string, Value>();
  return (text: string): Value => {
    let value = memo.get(text);
    if (value === undefined) {
      if (memo.size >= MEMO_SIZE) memo.clear();
      const own = detached(text);
      memo.set(own, (value = compute(own)));
    }
    return value;
  };
}
