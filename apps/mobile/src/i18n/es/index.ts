import { attendance, rate } from './after-meal';
import { chat, inbox } from './chat';
import { common } from './common';
import { home } from './home';
import { host, venues } from './host';
import { manage } from './manage';
import { myTables } from './my-tables';
import { originals } from './originals';
import { people } from './people';
import { profile } from './profile';
import { signIn } from './sign-in';
import { table } from './table';
import { ui } from './ui';
import { trips, wishes } from './wishes';

/** Model-made. */
export const es = {
  attendance,
  chat,
  common,
  home,
  host,
  inbox,
  manage,
  myTables,
  originals,
  people,
  profile,
  rate,
  signIn,
  table,
  trips,
  ui,
  venues,
  wishes,
};
