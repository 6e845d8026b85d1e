/** An object in another process, whose methods answer later. */
export type Remote<Methods> = {
  [Name in keyof Methods]: Methods[Name] extends (...args: infer Args) => infer Result
    ? (...args: Args) => Promise<Awaited<Result>>
    : never;
};

type Message =
  | { id: number; method: string; args: unknown[] }
  | { id: number; result?: unknown; error?: string };

interface Channel {
  send(messages: Message[], done: (error: Error | null) => void): unknown;
  on(event: 'message' | 'disconnect', listener: (messages: Message[]) => void): unknown;
}

/** Offers `ours` to the process at the channel's other end, and gives what that one offers. */
export function connect<Theirs>(channel: Channel, ours: object): Remote<Theirs> {
  const waiting = new Map<number, { resolve(result: unknown): void; reject(error: Error): void }>();
  const outbox: Message[] = [];
  let lastId = 0;

  function abandon(): void {
    for (const call of waiting.values()) call.reject(new Error('The other process has stopped'));
    waiting.clear();
  }

  /** One turn's messages travel together, since each write wakes the other process. */
  function post(message: Message): void {
    if (outbox.push(message) === 1)
      setImmediate(() => channel.send(outbox.splice(0), (error) => error && abandon()));
  }

  async function receive(message: Message): Promise<void> {
    const { id } = message;
    if ('method' in message) {
      const methods = ours as Record<string, (...args: unknown[]) => unknown>;
      try {
        post({ id, result: await methods[message.method]!(...message.args) });
      } catch (error) {
        post({ id, error: String(error) });
      }
      return;
    }
    if (message.error === undefined) waiting.get(id)?.resolve(message.result);
    else waiting.get(id)?.reject(new Error(message.error));
    waiting.delete(id);
  }

  channel.on('message', (messages) => messages.forEach((message) => void receive(message)));
  channel.on('disconnect', abandon);
  return new Proxy({} as Remote<Theirs>, {
    get:
      (_, method: string) =>
      (...args: unknown[]) =>
        new Promise((resolve, reject) => {
          waiting.set(++lastId, { resolve, reject });
          post({ id: lastId, method, args });
        }),
  });
}
