import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { shareAsync } from 'expo-sharing';

const folder = () => new Directory(Paths.cache, 'shared');

/** Hands a text file to the share sheet, where it can be saved or opened in another app. */
export async function saveFile(name: string, mimeType: string, text: string): Promise<void> {
  const file = new File(folder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

/** Deletes our copies of those files, and the photos and maps that were shown. */
export async function forgetFiles(): Promise<void> {
  if (folder().exists) folder().delete();
  await Image.clearDiskCache();
}
