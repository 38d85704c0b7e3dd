// A row of the table says how each role is answered: `ok`, or an error's code.

export const roles = [
  'anonymous',
  'noProfile',
  'stranger',
  'requester',
  'waiting',
  'guest',
  'removed',
  'host',
  'blocked',
  'nonWoman',
  'suspended',
  'deleted',
  'staff',
];

export const everyone = (outcome, exceptions = {}) => ({
  ...Object.fromEntries(roles.map((role) => [role, outcome])),
  ...exceptions,
});

export const accounts = (outcome, exceptions = {}) =>
  everyone(outcome, { anonymous: 'unauthenticated', deleted: 'unauthenticated', ...exceptions });

export const members = (outcome, exceptions = {}) =>
  accounts(outcome, { suspended: 'suspended', noProfile: 'profile_missing', ...exceptions });

/** For someone whom the host has blocked, the table does not exist. */
export const atTable = (outcome, exceptions = {}) =>
  members(outcome, { blocked: 'not_found', ...exceptions });

export const hostOnly = atTable('forbidden', { host: 'ok' });
export const seatedOnly = atTable('forbidden', { host: 'ok', guest: 'ok' });
export const staffOnly = members('forbidden', { noProfile: 'forbidden', staff: 'ok' });
export const womenOnly = { nonWoman: 'women_only', staff: 'women_only' };
