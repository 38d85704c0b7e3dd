interface Spot {
  x: number;
  y: number;
}

export interface RoundTableLayout {
  tableRadius: number;
  chairRadius: number;
  plateRadius: number;
  /** The centres of each chair and its plate, clockwise from the host's at the top. */
  places: { chair: Spot; plate: Spot }[];
}

const LARGEST_CHAIR = 0.105;
/** The share of its room on the ring that a chair fills. */
const CHAIR_FILL = 0.88;

/** A round table seen from above, filling a square of side `size`. */
export function layOutRoundTable(seats: number, size: number): RoundTableLayout {
  const centre = size / 2;
  const room = CHAIR_FILL * Math.sin(Math.PI / seats);
  const chairRadius = Math.min(size * LARGEST_CHAIR, (centre * room) / (1 + room));
  const chairRing = centre - chairRadius;
  const tableRadius = chairRing - chairRadius - size * 0.018;
  const plateRadius = Math.min(tableRadius * 0.17, tableRadius * room * 0.62);
  const plateRing = tableRadius * 0.92 - plateRadius;

  const places = Array.from({ length: seats }, (_, index) => {
    const angle = (2 * Math.PI * index) / seats;
    const on = (ring: number) => ({
      x: centre + ring * Math.sin(angle),
      y: centre - ring * Math.cos(angle),
    });
    return { chair: on(chairRing), plate: on(plateRing) };
  });
  return { tableRadius, chairRadius, plateRadius, places };
}
