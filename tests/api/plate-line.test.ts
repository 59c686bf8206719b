import { readingTurn } from '../../apps/api/src/modules/plates/reading-turn';

let served;
/** A reading that takes three seconds. The first letter of its name is its organisation. */
const join = (name, hangUp = new AbortController().signal) =>
  readingTurn(
    name[0],
    () => new Promise((done) => setTimeout(done, 3000, served.push(name) && 'read')),
    hangUp,
  ).catch(({ code }) => code);

async function outcomesOf(callers) {
  await jest.runAllTimersAsync();
  return Promise.all(callers);
}

beforeEach(() => {
  served = [];
  jest.useFakeTimers({ doNotFake: ['nextTick'] });
});

test('one organisation’s backlog keeps no other waiting, and nobody waits over ten seconds', async () => {
  const callers = ['a1', 'a2', 'a3', 'a4', 'b1'].map((name) => join(name));
  expect(await outcomesOf(callers)).toEqual(['read', 'read', 'read', 'unavailable', 'read']);
  expect(served).toEqual(['a1', 'b1', 'a2', 'a3']);
});

test('a caller who hangs up costs no reading, and frees a place at once', async () => {
  const phone = new AbortController();
  const callers = [join('a1'), ...Array.from({ length: 8 }, () => join('a2', phone.signal))];
  expect(await join('a3')).toBe('too_many_requests');
  phone.abort();
  await outcomesOf([...callers, join('a4', phone.signal), join('a5')]);
  expect(served).toEqual(['a1', 'a5']);
});

test('the line is bounded over all organisations', async () => {
  const callers = [...'a'.repeat(9), ...'bcd'.repeat(8)].map((name) => join(name));
  expect(await join('e')).toBe('too_many_requests');
  expect(await outcomesOf(callers)).not.toContain('too_many_requests');
});
