export const seatStatuses = [
  'requested',
  'confirmed',
  'declined',
  'left',
  'removed',
  'attended',
  'noShow',
  'lapsed',
  'waiting',
  'offered',
] as const;
export type SeatStatus = (typeof seatStatuses)[number];

/** Counts towards seats taken, and opens the chat. */
export const SEATED = ['confirmed', 'attended'] as const;
/** Has a place at the table or had one when it started, whatever was marked afterwards. */
export const PARTICIPATING = [...SEATED, 'noShow'] as const;
/** Hopes for a seat. */
export const PENDING = ['requested', 'waiting', 'offered'] as const;

const among =
  (statuses: readonly SeatStatus[]) =>
  (status: SeatStatus | null | undefined): boolean =>
    status != null && statuses.includes(status);

export const isSeated = among(SEATED);
export const isParticipating = among(PARTICIPATING);
export const isPending = among(PENDING);
/** Has a seat or hopes for one, and so loses something if the table changes. */
export const isSeatedOrPending = among([...SEATED, ...PENDING]);
/** The host said no, which is final. */
export const isTurnedAway = among(['declined', 'removed']);
