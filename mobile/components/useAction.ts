import { useMutation } from '@tanstack/react-query';
import { toast } from './ui';
import { useErrorText } from './useErrorText';

/** A call made by one press, with no form around it. A failure shows as a toast. */
export function useAction<Input = void>(run: (input: Input) => Promise<unknown>) {
  const errorText = useErrorText();
  return useMutation({
    mutationFn: (input: Input) => run(input),
    onError: (error) => toast(errorText(error)),
  });
}
