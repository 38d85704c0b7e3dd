import { randomUUID } from 'node:crypto';
import type { ApiError } from '@sdt/client';
import type { SeatDecision } from '@sdt/core';
import { on, type TestAccount } from '@sdt/testkit';
import type { ResultAsync } from 'neverthrow';
import * as guest from './guest-rules';
import * as host from './host-rules';
import * as meal from './meal-rules';
import * as member from './member-rules';
import { LAST_MINUTE, OFFER } from './seating';
import type { Situation } from './situation';
import { DAY, HOUR, isHidden, isShutOut, memberOf, MINUTE, seated } from './world';
import type { Answers, Plan, Table, World } from './world';

/** One thing to do, both to the server and to the model. */
export interface Step {
  label: string;
  tableId?: string;
  travelTo?: number;
  send(): ResultAsync<unknown, ApiError> | undefined;
  predict(world: World): Answers;
}

type Call = (api: TestAccount['api']) => ReturnType<Step['send']>;
type Rule<Rest extends unknown[]> = (
  world: World,
  table: Table,
  id: string,
  ...rest: Rest
) => Answers;
/** Gives undefined when the world has nothing to do it to. */
type Maker = (s: Situation) => Step | undefined;

function act(s: Situation, id: string, call: Call, predict: Step['predict'], about = ''): Step {
  return {
    label: `${s.nameOf(id)} ${s.nameOf(about)}`,
    send: () => call(s.stage.apiOf(id)),
    predict: (world) => (memberOf(world, id).suspended ? ['suspended'] : predict(world)),
  };
}

function atTable<Rest extends unknown[]>(
  s: Situation,
  { id: tableId }: Table,
  id: string,
  call: Call,
  rule: Rule<Rest>,
  ...rest: Rest
): Step {
  const predict = (world: World) => {
    const table = world.tables.get(tableId) as Table;
    if (isHidden(world, table, id)) return ['not_found'];
    const shutOut = isShutOut(world, table, id);
    const answers = rule(world, table, id, ...rest);
    return shutOut && !answers.includes('ok') ? [...answers, 'women_only'] : answers;
  };
  return { ...act(s, id, call, predict, JSON.stringify([tableId, ...rest])), tableId };
}

type Bodiless = 'askForSeat' | 'leaveSeat' | 'joinWaitlist' | 'leaveWaitlist' | 'getTable';
type TakeOver = 'acceptHandOver' | 'declineHandOver';

/** A guest's button, pressed mostly by someone who would be shown it. */
const press =
  (route: Bodiless | TakeOver, rule: Rule<[]>, who: Parameters<Situation['find']>[0]): Maker =>
  (s) => {
    const found = s.find(who);
    return found && atTable(s, found.table, found.id, (api) => api[route](on(found.table)), rule);
  };

const decide =
  (status: SeatDecision, rule: Rule<[string]>, who: Parameters<Situation['find']>[0]): Maker =>
  (s) => {
    const found = s.find(who);
    if (!found || found.id === found.table.host) return undefined;
    const params = { id: found.table.id, userId: found.id };
    const call: Call = (api) => api.decideSeat({ params, body: { status } });
    return atTable(s, found.table, s.usually(found.table.host), call, rule, found.id);
  };

const marking = (as: 'attended' | 'noShow') =>
  decide(as, (...given) => meal.mark(...given, as), 'diner');

const edit =
  (...fields: (keyof Plan)[]): Maker =>
  (s) => {
    const table = s.find('host')?.table;
    if (!table) return undefined;
    const plan = s.plan();
    const changes = Object.fromEntries(fields.map((field) => [field, plan[field]]));
    const body = s.stage.formFor(changes);
    const call: Call = (api) => api.editTable({ ...on(table), body });
    return atTable(s, table, s.usually(table.host), call, host.edit, changes);
  };

function jump(s: Situation, to: number | undefined): Step | undefined {
  if (to === undefined || to <= s.world.now) return undefined;
  return {
    label: `${(to - s.world.now) / MINUTE} minutes`,
    send: () => undefined,
    travelTo: to,
    predict: (world) => ((world.now = to), ['ok']),
  };
}

const turningPoints = ({ start, end }: Table) => [
  ...[start - LAST_MINUTE, start - HOUR, start, end],
  ...[end + DAY, end + meal.MARKING, end + meal.RATING],
];

/** Each with its weight. */
export const makers: Record<string, [number, Maker]> = {
  host: [
    14,
    (s) => {
      if (!s.hasRoomForATable()) return undefined;
      const [id, tableId, plan] = [s.anyone(), randomUUID(), s.plan()];
      const body = { ...s.stage.newTableFor(plan), id: tableId };
      const predict = (world: World) => host.host(world, tableId, id, plan);
      const about = JSON.stringify([tableId, plan]);
      return { ...act(s, id, (api) => api.hostTable({ body }), predict, about), tableId };
    },
  ],
  ask: [55, press('askForSeat', guest.ask, 'newcomer')],
  'take offer': [8, press('askForSeat', guest.ask, 'offered')],
  leave: [10, press('leaveSeat', guest.leave, 'guest')],
  wait: [18, press('joinWaitlist', guest.wait, 'latecomer')],
  'stop waiting': [2, press('leaveWaitlist', guest.stopWaiting, 'waiting')],
  open: [3, press('getTable', guest.open, 'guest')],
  accept: [20, decide('confirmed', host.accept, 'requested')],
  decline: [2, decide('declined', host.turnAway('requested'), 'requested')],
  remove: [2, decide('removed', host.turnAway('confirmed'), 'guest')],
  move: [5, edit('start', 'end')],
  resize: [3, edit('seats')],
  'change venue': [1, edit('venue')],
  'change terms': [1, edit('manual')],
  'change women-only': [1, edit('womenOnly')],
  cancel: [
    1,
    (s) => {
      const table = s.find('host')?.table;
      const call: Call = (api) => api.cancelTable({ ...on(table as Table), body: {} });
      return table && atTable(s, table, s.usually(table.host), call, host.cancel);
    },
  ],
  'offer hand-over': [
    3,
    (s) => {
      const { table, id } = s.find('guest') ?? {};
      if (!table || !id) return undefined;
      const guestIds = [...new Set([id, ...s.some(seated(table).slice(1))])];
      const call: Call = (api) => api.offerHandOver({ ...on(table), body: { guestIds } });
      return atTable(s, table, s.usually(table.host), call, host.offerTable, guestIds);
    },
  ],
  'take over': [6, press('acceptHandOver', guest.takeOver, 'heir')],
  'decline hand-over': [1, press('declineHandOver', guest.declineTakeOver, 'heir')],
  'mark attended': [12, marking('attended')],
  'mark no-show': [6, marking('noShow')],
  rate: [
    16,
    (s) => {
      const { table, id } = s.find('rater') ?? {};
      if (!table || !id) return undefined;
      const noShowIds = s.some(seated(table).filter((one) => one !== id));
      const body = { hostScore: 1 + s.below(5), noShowIds };
      const call: Call = (api) => api.rateTable({ ...on(table), body });
      return atTable(s, table, id, call, meal.rate, body.hostScore, noShowIds);
    },
  ],
  chat: [
    3,
    (s) => {
      const { table, id } = s.find(s.below(2) ? 'guest' : 'diner') ?? {};
      if (!table || !id) return undefined;
      const call: Call = (api) => api.sendMessage({ ...on(table), body: { body: 'Hello' } });
      return atTable(s, table, id, call, meal.chat);
    },
  ],
  block: [
    3,
    (s) => {
      const [id, userId] = [s.anyone(), s.anyone()];
      const call: Call = (api) => api.block({ params: { userId } });
      return act(s, id, call, (world) => member.block(world, id, userId), userId);
    },
  ],
  unblock: [
    3,
    (s) => {
      const blocks = s.members.flatMap(({ id, blocks }) =>
        [...blocks].map((userId) => ({ id, userId })),
      );
      const { id, userId } = s.pick(blocks) ?? {};
      if (!id || !userId) return undefined;
      const call: Call = (api) => api.unblock({ params: { userId } });
      return act(s, id, call, (world) => member.unblock(world, id, userId), userId);
    },
  ],
  report: [
    1,
    (s) => {
      const { table, id } = s.find('guest') ?? {};
      const other = table && s.pick(seated(table));
      if (!table || !id || !other || !seated(table).includes(id)) return undefined;
      const body = { tableId: table.id, targetUserId: other, reason: 'fake' as const };
      const predict = (world: World) => member.reportFake(world, table, id, other);
      return act(s, id, (api) => api.report({ body }), predict, `${table.id} ${other}`);
    },
  ],
  gender: [
    3,
    (s) => {
      const [id, gender] = [s.anyone(), s.below(3) ? ('woman' as const) : ('nonBinary' as const)];
      const predict = (world: World) => member.changeGender(world, id, gender === 'woman');
      return act(s, id, (api) => api.updateMe({ body: { gender } }), predict, gender);
    },
  ],
  'suspend or reinstate': [
    1,
    (s) => {
      const { id, suspended } =
        s.members.find((one) => one.suspended) ?? memberOf(s.world, s.anyone());
      const route = suspended ? 'reinstate' : 'suspend';
      return {
        label: `${route} ${s.nameOf(id)}`,
        send: () => s.stage.staff[route]({ params: { id }, body: {} }),
        predict: (world) => member[route](world, id),
      };
    },
  ],
  delete: [
    1,
    (s) => {
      const id = s.anyone();
      const step = act(
        s,
        id,
        (api) => api.deleteMe(),
        () => [],
      );
      return { ...step, predict: (world) => member.deleteAccount(world, id) };
    },
  ],
  'let time pass': [3, (s) => jump(s, s.world.now + (s.pick([MINUTE, OFFER, OFFER, HOUR]) ?? 0))],
  'reach a turning point': [
    7,
    (s) => {
      const ahead = [...s.world.tables.values()]
        .flatMap(turningPoints)
        .filter((at) => at > s.world.now);
      const point = s.pick(ahead.sort((a, b) => a - b).slice(0, 3));
      return jump(s, point && point + (s.pick([0, 1, -1, MINUTE]) ?? 0));
    },
  ],
  'stay away': [
    1,
    (s) => (s.below(3) ? undefined : jump(s, s.world.now + (s.pick([1, 3, 8, 90]) ?? 0) * DAY)),
  ],
};
