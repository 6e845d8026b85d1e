import { useMutation } from '@tanstack/react-query';
import { toast } from './ui';
import { useErrorText } from './useErrorText';
import { useOneAtATime } from './useOneAtATime';

/** A call made by one press, with no form around it. A failure shows as a toast. */
export function useAction<Input = void>(run: (input: Input) => Promise<unknown>) {
  const errorText = useErrorText();
  const oneAtATime = useOneAtATime();
  const mutation = useMutation({ mutationFn: (input: Input) => run(input) });
  const mutate = (input: Input) =>
    oneAtATime(() => mutation.mutateAsync(input).catch((error) => toast(errorText(error))));
  return { ...mutation, mutate };
}
