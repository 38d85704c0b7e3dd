export { withoutPush as push } from './push-types';
