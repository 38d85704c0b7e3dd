import type { ApiError } from '@sdt/client';
import { errorText } from '../../i18n/errors';
import { useToast } from '../../ui';

/** For `.orTee(showError)`, where a failure has no field to appear at. */
export function useErrorToast(): (error: ApiError) => void {
  const toast = useToast();
  return (error) => toast(errorText(error), 'error');
}
