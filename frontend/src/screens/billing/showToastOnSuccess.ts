import { showToast } from '../../components/Toast';

/**
 * For a mutation whose success unmounts its caller, after which the callbacks of `mutate` do not
 * run. The caller shows a failure from the mutation's `error`.
 */
export function showToastOnSuccess(request: Promise<unknown>, message: string): void {
  request.then(
    () => showToast(message),
    () => {},
  );
}
