import { common } from './common';
import { signIn } from './sign-in';
import { ui } from './ui';

export const en = {
  common,
  signIn,
  ui,
};
