import { layOutRoundTable } from '../round-table';
import { box, disc, paint, ring, svg } from './draw';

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

/** The round table with one chair free, as a square SVG of side 100. */
export function logoArt(options: LogoOptions = {}): string {
  const { color = paint.clay, freeChair = color, ground, cornerRadius = 0, fill = 1 } = options;
  const size = 100 * fill;
  const margin = (100 - size) / 2;
  const { tableRadius, chairRadius, places } = layOutRoundTable(6, size);
  const chair = chairRadius * 0.86;
  const stroke = chair * 0.36;
  return svg(
    100,
    100,
    ground ? box(0, 0, 100, 100, ground, cornerRadius) : '',
    disc(50, 50, tableRadius, color),
    ...places.map(({ chair: { x, y } }, index) =>
      index === 2
        ? ring(x + margin, y + margin, chair - stroke / 2, freeChair, stroke)
        : disc(x + margin, y + margin, chair, color),
    ),
  );
}
