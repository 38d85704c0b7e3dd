import type { Scheme } from '../colors';
import { around, at, box, disc, line, paint, ring, shape, svg } from './draw';
import { cup, fork, knife, plate, smile, sparkle, sprig, steam } from './tableware';

/** What changes with the scheme: the backdrop, and thin strokes that must show against it. */
const settings = {
  light: { backdrop: '#F4E2C4', floor: '#E3C9A0', stroke: paint.cocoa },
  dark: { backdrop: '#382A21', floor: '#54402F', stroke: '#D9BE9C' },
};
type Setting = (typeof settings)[Scheme];

const ground = ({ floor }: Setting) => line('M26 136h148M182 136h6M12 136h6', floor, 3);

const spots = {
  /** A bistro table, laid and waiting. */
  noTables: (s: Setting) => [
    ground(s),
    shape('M88 40h24l28 54h-80z', '#FADB8A59'),
    line('M100 8v18', s.stroke),
    disc(100, 41, 5, paint.marigold) + shape('M82 41a18 16 0 0 1 36 0z', paint.teal),
    line('M100 100v30M88 135q12-10 24 0', s.stroke, 3.5),
    shape(
      'M66 92h68l4 16q-6 6-12.7 0q-6 6-12.6 0q-6 6-12.7 0q-6 6-12.7 0q-6 6-12.6 0q-6 6-12.7 0z',
      paint.clay,
    ),
    at(
      [100, 66],
      line('M0 0v16', paint.leaf),
      around(6, disc(0, -5, 3.2, paint.coral)),
      disc(0, 0, 3, paint.butter),
    ),
    shape('M97 78h6q8 14-3 14t-3-14z', paint.cream),
    line('M28 135l4-24q0-22-6-34M54 135l-3-24M172 135l-4-24q0-22 6-34M146 135l3-24', s.stroke, 3),
    line('M31 111h23M169 111h-23M28 78q4 8 5 17M172 78q-4 8-5 17', paint.marigold, 6),
  ],
  /** A clean plate. */
  noUpcoming: (s: Setting) => [
    at(
      [100, 82, -8],
      box(-46, -46, 92, 92, paint.clay, 6),
      line('M-46 34h92M-46-34h92M-34-46v92M34-46v92', paint.coral),
    ),
    at(
      [100, 82],
      plate(41),
      at([0, -3, 0, 1.4], smile()),
      disc(-17, 7, 4, paint.blush),
      disc(17, 7, 4, paint.blush),
    ),
    at([36, 86, -6], fork(s.stroke)),
    at([166, 82, 6], knife(s.stroke)),
    sparkle(154, 26, 8, paint.marigold),
  ],
  /** A counter bell that nobody has rung. */
  noPending: (s: Setting) => [
    ground(s),
    line('M100 74V62M91 60h18', s.stroke, 5),
    shape('M54 120a46 48 0 0 1 92 0z', paint.marigold),
    line('M66 104q4-16 18-22', paint.cream, 3.5),
    at([102, 102, 0, 1.25], smile()),
    box(46, 120, 108, 14, paint.teal, 6),
    line('M132 54h9l-9 10h9M148 32h13l-13 14h13', s.stroke, 2.4),
  ],
  /** Snapshots still to be taken. */
  noPast: () => [
    at(
      [72, 80, -12],
      box(-35, -42, 74, 90, paint.shade, 4),
      box(-37, -45, 74, 90, paint.cream, 4),
      box(-30, -38, 60, 60, paint.mint),
      at([-6, -6, -10, 1.1], sprig(paint.teal)),
    ),
    at(
      [122, 84, 9],
      box(-37, -43, 76, 92, paint.shade, 4),
      box(-38, -46, 76, 92, paint.cream, 4),
      box(-31, -39, 62, 62, paint.clay),
      at([0, -8], disc(0, 0, 13, paint.cream), around(6, ring(0, -21, 4.5, paint.butter, 1.6))),
      line('M-20 35q5-6 8 0t8-1t9 0h14', paint.toast),
      box(-14, -52, 28, 11, paint.marigold, 1),
    ),
    sparkle(174, 44, 8, paint.marigold),
  ],
  /** Two cups about to speak. */
  emptyChat: (s: Setting) => [
    ground(s),
    `<g transform="translate(66 134) scale(-1.1 1.1)">${cup(paint.coral)}</g>`,
    at([134, 134, 0, 1.1], cup(paint.mint)),
    at([68, 115], smile()) + at([132, 115], smile()),
    shape('M54 34h38a16 16 0 0 1 0 38h-14l-12 14v-14h-12a16 16 0 0 1 0-38z', paint.clay),
    line('M60 53h0M73 53h0M86 53h0', paint.cream, 6.5),
    at([128, 90], steam(s.stroke)) + at([141, 86], steam(s.stroke)),
  ],
  /** The café's cat, asleep on the post. */
  emptyInbox: (s: Setting) => [
    ground(s),
    box(38, 122, 124, 12, paint.teal, 3) + box(46, 112, 112, 10, paint.cream, 3),
    line('M54 117h8M72 117h8M90 117h8M108 117h8M126 117h8M144 117h6', paint.clay, 2.5),
    shape('M70 112q0-46 42-46q38 0 38 34q0 12-12 12z', paint.toast),
    line('M108 68l-2 12M122 69l-4 11M135 75l-6 9', paint.cocoa, 3.5),
    line('M144 104q14 6 12 22', paint.toast, 10),
    shape('M52 86l1-25 16 11h12l16-11 1 25q4 26-23 26t-23-26z', paint.marigold),
    shape('M57 69l7 5-7 5zM93 69l-7 5 7 5z', paint.clay),
    at([75, 91, 0, 1.35], smile()),
    line('M56 98l-11-1M56 102l-9 4M94 98l11-1M94 102l9 4', s.stroke, 1.2),
    line('M104 44h8l-8 9h8M120 24h11l-11 13h11', s.stroke, 2.4),
  ],
  /** Salt and pepper, getting along. */
  nobodyBlocked: (s: Setting) => {
    const shaker = (body: string, cap: string, face: string) =>
      shape('M-16-58h32l7 50q1 8-7 8h-32q-8 0-7-8z', body) +
      shape('M-17-57v-6a17 15 0 0 1 34 0v6z', cap) +
      line('M-7-67h0M0-71h0M7-67h0', paint.cream, 2.6) +
      at([0, -34, 0, 1.15], smile(face));
    return [
      ground(s),
      at([73, 133, 4, 1.1], shaker(paint.cream, paint.teal, paint.ink)),
      at([128, 133, -4, 1.2], shaker(paint.clay, paint.marigold, paint.cream)),
      sparkle(42, 52, 8, paint.marigold) + sparkle(162, 40, 6, paint.marigold),
    ];
  },
  /** A candle that has gone out. */
  offline: (s: Setting) => [
    ground(s),
    ring(140, 116, 9, paint.teal, 4.5),
    shape('M82 64q18 6 36-2v62h-36z', paint.coral),
    shape('M82 64q18 6 36-2v14q-4 6-7 0t-7 0q-5 4-8-1t-7 3q-4 8-7 0z', paint.cream),
    line('M90 96q3 3 6 0M104 96q3 3 6 0M97 106h6', paint.ink, 1.8),
    shape('M58 120h84q-4 15-20 15h-44q-16 0-20-15z', paint.teal),
    line('M100 65v-8', s.stroke, 2.6),
    line('M101 50q-10-10 2-16t14 2t-8-4t16-16', s.stroke, 1.8),
    sparkle(52, 62, 6, paint.marigold) + sparkle(152, 66, 8, paint.marigold),
  ],
  /** A dropped ice cream. */
  error: (s: Setting) => [
    ground(s),
    at(
      [102, 102, 20],
      shape('M-23 0L-3-66q3-6 6 0L23 0z', paint.marigold),
      line(
        'M-17-16L4-2M-12-34L17-14M-7-50L12-36M17-16L-4-2M12-34L-17-14M7-50L-12-36',
        paint.toast,
        1.8,
      ),
    ),
    shape('M52 135q-6-8 12-10q0-34 32-33q30 2 32 32q24 2 18 11z', paint.coral),
    line('M84 114h0M104 114h0', paint.ink, 4) + line('M90 124q4-4 8 0', paint.ink, 1.8),
    disc(162, 128, 6.5, paint.clay) + line('M163 122q1-9 8-12', paint.leaf),
    line('M54 104l-8-7M62 90l-4-8', s.stroke, 2.4),
  ],
  /** Under the cloche, one pea. */
  notFound: (s: Setting) => [
    ground(s),
    at(
      [108, 84, 16],
      disc(0, -50, 6, paint.marigold),
      shape('M-50 0a50 46 0 0 1 100 0z', paint.teal),
      box(-56, -2, 112, 7, paint.mint, 3.5),
      line('M-36-14q4-16 18-21', paint.mint, 3.5),
    ),
    shape('M38 124h124q-6 11-22 11h-80q-16 0-22-11z', paint.clay),
    disc(88, 114, 10, paint.leaf) + line('M85 112h0M92 112h0M88.5 118h0', paint.ink, 2.4),
    line('M68 106l-7-4M76 97l-3-7', s.stroke, 2.2),
  ],
};

export type SpotName = keyof typeof spots;

export const SPOT_SIZE = { width: 200, height: 160 } as const;

/** The small picture of an empty or failed screen, as SVG. */
export function spotArt(name: SpotName, scheme: Scheme): string {
  const setting = settings[scheme];
  const backdrop = disc(100, 80, 74, setting.backdrop);
  return svg(SPOT_SIZE.width, SPOT_SIZE.height, backdrop, ...spots[name](setting));
}
