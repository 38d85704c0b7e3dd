import { useEffect, useState } from 'react';
import { fontFiles } from './fonts';

// These load as the script runs. expo-font would begin only after a render, and then poll.
const faces = Object.entries(fontFiles).map(([name, url]) => new FontFace(name, `url("${url}")`));
for (const face of faces) document.fonts.add(face);
const loading = Promise.allSettled(faces.map((face) => face.load()));

export function useFontsSettled(): boolean {
  const [settled, setSettled] = useState(() => faces.every(({ status }) => status === 'loaded'));
  useEffect(() => void loading.then(() => setSettled(true)), []);
  return settled;
}
