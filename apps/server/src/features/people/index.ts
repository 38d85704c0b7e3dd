import type { Feature } from '../../feature';
import { block, listBlocks, unblock } from './blocks';
import { getPerson } from './get-person';
import { report } from './report';

export const people: Feature = { routes: [getPerson, report, listBlocks, block, unblock] };
