import { useMutation } from '@tanstack/react-query'
import { refreshServerData } from './queryClient'

/**
 * Runs a write that needs the network, then reloads the data in view. Show `error` with `ErrorNotice`.
 * @param {function(*): Promise} perform
 * @returns {{ run: function(*), isBusy: boolean, error: ?ApiError, result: *, reset: function }}
 */
export function useAction (perform, { onDone, onError } = {}) {
  const mutation = useMutation({
    mutationFn: perform,
    onSuccess (result, input) {
      refreshServerData()
      return onDone?.(result, input)
    },
    onError
  })
  return { run: mutation.mutate, isBusy: mutation.isPending, error: mutation.error, result: mutation.data, reset: mutation.reset }
}
