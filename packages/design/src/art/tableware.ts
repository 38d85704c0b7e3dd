import { around, at, box, disc, line, oval, paint, ring, shape, times } from './draw';

// Things that appear in more than one picture, each drawn around the origin.

export const sparkle = (x: number, y: number, size: number, fill: string = paint.butter): string =>
  at(
    [x, y, 0, size / 10],
    shape('M0-10Q1.5-1.5 10 0Q1.5 1.5 0 10Q-1.5 1.5-10 0Q-1.5-1.5 0-10Z', fill),
  );

export const plate = (r: number, fill: string = paint.cream, rim: string = paint.china): string =>
  disc(2, 4, r, paint.shade) + disc(0, 0, r, fill) + ring(0, 0, r * 0.72, rim, 1.5);

export const fork = (fill: string): string =>
  line('M0-14V34', fill, 4) + line('M-6-34v14q0 7 6 7t6-7v-14M0-34v18', fill, 2.6);

export const knife = (fill: string): string =>
  line('M0 0V34', fill, 4) + shape('M2 6V-34q0-3-3 0q-7 12-6 32q0 4 5 5z', fill);

export const citrus = (peel: string, flesh: string): string =>
  disc(0, 0, 14, peel) +
  disc(0, 0, 11.5, paint.cream) +
  around(7, shape('M0-1.8L-3.6-9.4Q0-11 3.6-9.4Z', flesh));

export const sprig = (fill: string = paint.leaf): string =>
  line('M0 20V-14', fill, 1.5) +
  oval(0, -18, 3.4, 7, fill) +
  times(3, (row) =>
    [-52, 52].map((turn) => at([0, row * 10 - 5, turn], oval(0, -8, 3.4, 7, fill))).join(''),
  );

/** Closed, contented eyes and a small smile. */
export const smile = (stroke: string = paint.ink): string =>
  line('M-9 0q2.5 3 5 0M4 0q2.5 3 5 0M-2.5 6q2.5 2.5 5 0', stroke, 1.6);

/** Seen from the side, standing on the origin. */
export const cup = (fill: string, band: string = paint.cream): string =>
  ring(21, -19, 7.5, fill, 4) +
  shape('M-20-32h40v12q0 17-13 17h-14q-13 0-13-17z', fill) +
  box(-20, -28, 40, 3, band) +
  shape('M-27-4h54q-3 5-10 5h-34q-7 0-10-5z', paint.toast);

export const steam = (stroke: string): string => line('M0 0q-5-5 0-10t0-10', stroke, 2);
