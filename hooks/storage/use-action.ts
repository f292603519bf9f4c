import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { useToast } from '@/hooks/ui/use-toast';
import { storeQueries } from '@/services/storage/queries';
import { failureText } from '@/src/i18n/phrases';

export interface Action<Input, Result> {
  /** Resolves to whether it succeeded, and never rejects. A call made while it runs does nothing. */
  run(input: Input): Promise<boolean>;
  isBusy: boolean;
  /** What the running or last run was given. */
  input: Input | undefined;
  /** The last run's result, or why it failed. Both are cleared as the next one starts. */
  result: Result | undefined;
  failure: string | null;
  reset(): void;
}

interface Options {
  /** The screen shows `failure` itself, so there is no toast. */
  showsFailureInline?: boolean;
  describeFailure?(error: unknown): string;
}

/** Something that the user starts and waits for. */
export function useAction<Input = void, Result = unknown>(
  work: (input: Input) => Promise<Result>,
  { showsFailureInline = false, describeFailure = failureText }: Options = {},
): Action<Input, Result> {
  const { show } = useToast();
  const mutation = useMutation({ mutationFn: (input: Input) => work(input) }, storeQueries);
  // `isPending` is a render late for the second tap of a double tap.
  const isRunning = useRef(false);

  async function run(input: Input): Promise<boolean> {
    if (isRunning.current) return false;
    isRunning.current = true;
    try {
      await mutation.mutateAsync(input);
      return true;
    } catch (error) {
      if (!showsFailureInline) show({ message: describeFailure(error), isError: true });
      return false;
    } finally {
      isRunning.current = false;
    }
  }

  return {
    run,
    isBusy: mutation.isPending,
    input: mutation.variables,
    result: mutation.data,
    failure: mutation.isError ? describeFailure(mutation.error) : null,
    reset: mutation.reset,
  };
}
