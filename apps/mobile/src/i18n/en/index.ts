import { common } from './common';
import { home } from './home';
import { myTables } from './my-tables';
import { people } from './people';
import { profile } from './profile';
import { signIn } from './sign-in';
import { ui } from './ui';

export const en = {
  common,
  home,
  myTables,
  people,
  profile,
  signIn,
  ui,
};
