import type { ApiError } from '@sdt/client';
import { t } from '.';

/** The server words its own refusals. Only its silence needs words of ours. */
export const errorText = (error: ApiError): string =>
  error.code === 'network' ? t('common.noConnection') : error.message;
