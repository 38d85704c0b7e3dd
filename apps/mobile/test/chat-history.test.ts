import { ResultAsync } from 'neverthrow';
import { History } from '../src/stores/chat/history';
import { createMember, hostTable, ok, on, setUpServer } from './harness';

const server = setUpServer();

/** A real chat, whose pages are answered by the server at once but handed over when we say. */
async function chatWithSlowReplies() {
  const host = await createMember(server);
  const table = await hostTable(server, host);
  let count = 0;
  let beforeHandOver = async () => {};
  const history = new History(
    (query) =>
      host.api.listMessages({ ...on(table), query }).andThen((page) => {
        const meanwhile = beforeHandOver;
        beforeHandOver = async () => {};
        return ResultAsync.fromSafePromise(meanwhile().then(() => page));
      }),
    null,
  );
  return {
    history,
    say: () => ok(host.api.sendMessage({ ...on(table), body: { body: String(++count) } })),
    pollWhile(meanwhile) {
      beforeHandOver = meanwhile;
      return history.refresh();
    },
    shown: () => history.messages.map(({ body }) => Number(body)),
  };
}

const range = (from, to) => Array.from({ length: to - from + 1 }, (_, i) => from + i);

test('a poll overlapping the socket gives no duplicate or misordered message', async () => {
  const { history, say, pollWhile, shown } = await chatWithSlowReplies();
  const [first, second] = [await say(), await say()];
  await pollWhile(async () => {
    const [third, fourth] = [await say(), await say()];
    for (const message of [fourth, second, third, fourth]) history.add(message);
  });
  history.add(first);
  expect(shown()).toEqual([1, 2, 3, 4]);
  await history.refresh();
  expect(shown()).toEqual([1, 2, 3, 4]);
});

test('a slow poll does not bring a removed message back', async () => {
  const { history, say, pollWhile, shown } = await chatWithSlowReplies();
  const [first] = [await say(), await say()];
  await pollWhile(async () => history.remove(first.id));
  expect(shown()).toEqual([2]);
});

test('a gap of several pages is filled, though the socket brought a later message first', async () => {
  const { history, say, shown } = await chatWithSlowReplies();
  await say();
  await history.refresh();
  for (let n = 0; n < 160; n++) await say();
  history.add(await say());
  await history.refresh();
  expect(shown()).toEqual(range(1, 162));

  history.trim();
  await say();
  await history.refresh();
  expect(shown()).toEqual(range(114, 163));
  await history.loadOlder();
  await history.loadOlder();
  expect(shown()).toEqual(range(1, 163));
});
