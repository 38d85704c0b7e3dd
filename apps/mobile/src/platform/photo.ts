import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

const WIDTH = 1024;

export interface Photo {
  uri: string;
  bytes: Uint8Array<ArrayBuffer>;
  contentType: string;
}

/** Lets the member choose a picture, and gives it as a JPEG: the server cannot read HEIC. */
export async function pickPhoto(): Promise<Photo | null> {
  const picked = await launchImageLibraryAsync({ allowsEditing: true, aspect: [1, 1] });
  const [original] = picked.assets ?? [];
  if (!original) return null;

  const editor = ImageManipulator.manipulate(original.uri);
  if (original.width > WIDTH) editor.resize({ width: WIDTH });
  const image = await editor.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.9, base64: true });
  const bytes = Uint8Array.from(atob(jpeg.base64 ?? ''), (byte) => byte.charCodeAt(0));
  return { uri: jpeg.uri, bytes, contentType: 'image/jpeg' };
}
