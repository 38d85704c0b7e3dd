import type { Feature } from '../../feature';
import { disputeNoShow } from './dispute';
import { rateTable } from './rate';

export const afterTheMeal: Feature = { routes: [rateTable, disputeNoShow] };
