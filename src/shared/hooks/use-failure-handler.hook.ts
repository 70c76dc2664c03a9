import { useAdapters } from '../../core/adapters.context';
import { showToast } from '../components';

/** Returns a handler that reports an unexpected error and shows `message` in a toast. */
export function useFailureHandler(message: string): (error: unknown) => void {
  const { crashReporter } = useAdapters();
  return error => {
    crashReporter.reportError(error);
    showToast(message, 'error');
  };
}
