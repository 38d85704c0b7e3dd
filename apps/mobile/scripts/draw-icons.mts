// Redraws the pictures in assets/ from the logo.
import { logoArt, palettes, type LogoOptions } from '@sdt/design';
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';

const { light, dark } = palettes;
const onAccent = { color: light.paper, freeChair: light.goldSoft };

const icons: Record<string, LogoOptions & { side: number }> = {
  icon: { side: 1024, ...onAccent, ground: light.accent, fill: 0.72 },
  // Android may crop an adaptive icon to its middle 61%.
  'adaptive-icon': { side: 1024, ...onAccent, fill: 0.5 },
  // Android uses only its outline.
  'notification-icon': { side: 96, color: '#FFFFFF', fill: 0.92 },
  'splash-icon': { side: 512, color: light.accent, fill: 0.9 },
  'splash-icon-dark': { side: 512, color: dark.accent, fill: 0.9 },
  favicon: { side: 96, ...onAccent, ground: light.accent, cornerRadius: 22, fill: 0.82 },
};

for (const [name, { side, ...logo }] of Object.entries(icons)) {
  // The drawing is 100 points wide, and there are 72 points to the inch.
  const picture = sharp(Buffer.from(logoArt(logo)), { density: (72 * side) / 100 }).resize(side);
  // The App Store refuses an icon with an alpha channel.
  if (name === 'icon') picture.removeAlpha();
  await picture.toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}
