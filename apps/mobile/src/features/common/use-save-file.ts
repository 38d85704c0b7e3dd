import { t } from '../../i18n';
import { saveFile } from '../../platform/save-file';
import { useToast } from '../../ui';

/** `saveFile`, with its failure shown. */
export function useSaveFile(): typeof saveFile {
  const toast = useToast();
  return (...file) => saveFile(...file).catch(() => toast(t('common.fileNotSaved'), 'error'));
}
