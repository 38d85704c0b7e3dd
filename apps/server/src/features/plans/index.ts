import type { Feature } from '../../feature';
import { mountPlanPage } from './page';
import { revokePlan, sayHomeSafe, sharePlan } from './share';

export const plans: Feature = {
  routes: [sharePlan, revokePlan, sayHomeSafe],
  mount: mountPlanPage,
};
