import { copyText } from './clipboard';

export async function shareText(text: string): Promise<boolean> {
  if (typeof navigator.share !== 'function') return copyText(text);
  // It rejects when the member closes the sheet.
  await navigator.share({ text }).catch(() => {});
  return false;
}
