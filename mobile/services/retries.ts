import { isRefusal, type RefusalReason } from '@kvartal/shared';
import { UnreachableError } from './http-client';

/** A deletion that finds nothing left is done, whether by another device or by a try that got no answer. */
export async function unlessGone(deletion: Promise<void>, gone: RefusalReason): Promise<void> {
  await deletion.catch((error: unknown) => {
    if (!isRefusal(error, gone)) throw error;
  });
}

/**
 * Makes a call that works only once safe to retry. If a try got no answer and the next is refused
 * for `reason`, the first may have worked, and `recover` goes on from there.
 */
export function withRecovery<Input, Answer>(
  send: (input: Input) => Promise<Answer>,
  reason: RefusalReason,
  recover: (unanswered: Input, input: Input) => Promise<Answer>,
) {
  let unanswered: Input | undefined;
  return async (input: Input): Promise<Answer> => {
    try {
      const answer = await send(input).catch((refused: unknown) => {
        if (unanswered === undefined || !isRefusal(refused, reason)) throw refused;
        return recover(unanswered, input).catch((error: unknown) => {
          throw error instanceof UnreachableError ? error : refused;
        });
      });
      unanswered = undefined;
      return answer;
    } catch (error) {
      unanswered = error instanceof UnreachableError ? input : undefined;
      throw error;
    }
  };
}
