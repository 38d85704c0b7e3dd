import { Share } from 'react-native';

/** Opens the share sheet. Resolves true if the text was put on the clipboard instead. */
export async function shareText(text: string): Promise<boolean> {
  await Share.share({ message: text });
  return false;
}
