// zod and react-hook-form pass a fault along as one string, so a problem travels in it as JSON.
import type { z } from 'zod';
import { problem, type Problem, type Reason, type ValuesOf } from './problem.ts';

export const toMessage = ({ reason, values }: Problem) => JSON.stringify({ reason, values });

/** The message to give a schema's check: `z.int().max(20, because('atMost', { max: 20 }))`. */
export function because<Why extends Reason>(reason: Why, ...values: ValuesOf<Why>): string {
  return toMessage(problem(reason, ...values));
}

export function fromMessage(message: string): Problem {
  return message.startsWith('{"reason":')
    ? (JSON.parse(message) as Problem)
    : problem('malformed', { detail: message });
}

function wordIssue(issue: z.core.$ZodRawIssue): string | undefined {
  if (issue.input === undefined) return because('required');
  switch (issue.code) {
    case 'invalid_type':
      if (issue.expected === 'int') return because('notWhole');
      return issue.expected === 'number' ? because('notANumber') : undefined;
    case 'too_big': {
      const max = Number(issue.maximum);
      if (issue.origin === 'string') return because('tooLong', { max });
      if (issue.origin === 'array') return because('tooMany', { max });
      return issue.inclusive ? because('atMost', { max }) : because('below', { max });
    }
    case 'too_small': {
      const min = Number(issue.minimum);
      if (issue.origin === 'array' || issue.input === '') return because('required');
      if (issue.origin === 'string') return because('tooShort', { min });
      return issue.inclusive ? because('atLeast', { min }) : because('above', { min });
    }
    case 'invalid_value':
      return because('notAChoice', { choices: issue.values.join(', ') });
    default:
      return undefined;
  }
}

/** Parse options that give a reason and its values to each check with no message of its own. */
export const WITH_REASONS = { error: wordIssue };
