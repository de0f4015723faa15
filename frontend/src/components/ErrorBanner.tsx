import { getErrorMessage } from '../shared/api/errors';
import { Banner } from './Banner';

/** Shows a failed request in the user's words, or nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }) {
  return error ? <Banner tone="danger" message={getErrorMessage(error)} /> : null;
}
