import { useMutation, useQueryClient, type UseMutationResult } from '@tanstack/react-query';

export type Write<Input, Result = unknown> = UseMutationResult<Result, Error, Input>;

/**
 * A write that ends only once the lists at `paths` have been read again. That holds after a
 * failure too, since a refusal usually means that someone else changed them.
 */
export function useWrite<Input, Result>(
  paths: string[],
  mutationFn: (input: Input) => Promise<Result>,
): Write<Input, Result> {
  const client = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () =>
      Promise.all(paths.map((path) => client.invalidateQueries({ queryKey: [path] }))),
  });
}
