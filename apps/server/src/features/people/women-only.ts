import type { MemberRow } from '../../db/schema/people';

export const canUseWomenOnly = (member: Pick<MemberRow, 'womenOnlyFrom'>, now: Date): boolean =>
  member.womenOnlyFrom !== null && member.womenOnlyFrom <= now;
