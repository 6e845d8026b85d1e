import { zodResolver } from '@hookform/resolvers/zod';
import {
  isRefusal,
  problemOf,
  problemText,
  Refusal,
  toMessage,
  WITH_REASONS,
} from '@kvartal/shared';
import { useCallback, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { useOneAtATime } from '../useOneAtATime';

/** A form checked by a shared schema. A refusal lands on its field, or else in `failure`. */
export function useServerForm<Values extends FieldValues, Checked>(
  schema: z.ZodType<Checked, Values>,
  defaultValues: DefaultValues<Values>,
) {
  const form = useForm<Values, unknown, Checked>({
    resolver: zodResolver(schema, WITH_REASONS),
    defaultValues,
  });
  const [failure, setFailure] = useState<unknown>(null);

  function showFailure(error: unknown) {
    const problem = error instanceof Refusal ? error.details[0] : undefined;
    const field = problem?.field as Path<Values>;
    // A clash is settled by a choice, not by retyping the field.
    if (
      problem?.field &&
      !isRefusal(error, 'changedElsewhere') &&
      form.getValues(field) !== undefined
    ) {
      const why = problemOf(problem);
      const message = problemText(why, 'en') ? toMessage(why) : problem.message;
      form.setError(field, { message }, { shouldFocus: true });
    } else setFailure(error);
  }

  const clearFailure = useCallback(() => setFailure(null), []);
  const oneAtATime = useOneAtATime();
  const busy = form.formState.isSubmitting;

  /** Makes a press handler that checks the form, then sends it. */
  function submitWith(send: (checked: Checked) => Promise<unknown>, onInvalid?: () => void) {
    return () =>
      oneAtATime(() => {
        clearFailure();
        return form.handleSubmit((checked) => send(checked).catch(showFailure), onInvalid)();
      });
  }

  return { form, control: form.control, busy, failure, clearFailure, submitWith };
}
