import type { Feature } from '../../feature';
import { countWishes, listUnmetWishes } from './counts';
import { getGroup, hostGroup } from './groups';
import { matchWishes } from './match';
import { addWish, listWishes, withdrawWish } from './own';
import { reviewAreas, reviewMembers } from './review';

export const wishes: Feature = {
  routes: [addWish, listWishes, withdrawWish, countWishes, getGroup, hostGroup, listUnmetWishes],
  sweeps: [reviewAreas, reviewMembers, matchWishes],
};
