import { at, box, paint, svg, times } from './draw';

export interface LogoOptions {
  color?: string;
  /** The one free chair: yours. */
  freeChair?: string;
  /** Left out, the logo is transparent. */
  ground?: string;
  cornerRadius?: number;
  /** The share of the side that the table fills. */
  fill?: number;
}

const CHAIR = 'M-11-36v-4q0-8 11-8t11 8v4q-11-3.5-22 0z';
const CHAIRS = 6;
const FREE_CHAIR = 2;

const circle = (x: number, y: number, r: number) =>
  `M${(x - r).toFixed(2)} ${y.toFixed(2)}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;

/** The round table with one chair free, as a square SVG of side 100. */
export function logoArt(options: LogoOptions = {}): string {
  const { color = paint.clay, freeChair = color, ground, cornerRadius = 0, fill = 1 } = options;
  const chair = (index: number) => {
    const [seat, edge] = index === FREE_CHAIR ? ['none', freeChair] : [color, color];
    return at(
      [0, 0, (360 * index) / CHAIRS],
      `<path d="${CHAIR}" fill="${seat}" stroke="${edge}" stroke-width="2.8" stroke-linejoin="round"/>`,
    );
  };
  // Holes in the cloth, so that they show where Android keeps only the outline.
  const plates = times(CHAIRS, (index) => {
    const angle = (2 * Math.PI * index) / CHAIRS;
    const [x, y] = [21 * Math.sin(angle), -21 * Math.cos(angle)];
    return circle(x, y, 6.5) + circle(x, y, 4.6);
  });
  return svg(
    100,
    100,
    ground ? box(0, 0, 100, 100, ground, cornerRadius) : '',
    at(
      [50, 50, 0, fill],
      `<path d="${circle(0, 0, 32)}${plates}" fill="${color}" fill-rule="evenodd"/>`,
      times(CHAIRS, chair),
    ),
  );
}
