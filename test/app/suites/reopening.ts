import { REQUEST_STATUSES } from '@domain/records/request';
import { edits } from '@domain/sync/edits';
import { DAY, HOUR, toInstant } from '@domain/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import { Dice } from '../../../dev/Dice';
import { happen, press, see } from '../actions';
import { smallOffice } from '../office';
import { openApp, signInEarlier } from '../openApp';

/** Adds weeks of both members' work, so that each of Home's cards has records to leave out. */
function busyOffice(seed) {
  const office = smallOffice();
  const { server, lena } = office;
  const dice = new Dice(seed);
  const someone = () => dice.pick(server.all('user')).id;
  const inDays = (days) => toInstant(Date.now() + days * DAY);
  function add(type, fields, at) {
    const id = dice.id();
    const results = server.apply(lena.user, [{ ...edits.create(type, id, fields), at }]);
    expect(results).toMatchObject([{ status: 'applied' }]);
    return id;
  }

  for (let number = 0; number < 80; number++) {
    const at = inDays(-dice.int(1, 30));
    const request = {
      customerId: add('customer', { name: `Customer ${number}` }, at),
      transactionType: 'sale',
      assigneeId: someone(),
      status: dice.pick(REQUEST_STATUSES),
      lostReason: 'Bought elsewhere',
      followUpAt: dice.pick([null, null, inDays(dice.int(-3, 3))]),
    };
    const requestId = add('request', request, at);
    const startAt = inDays(dice.int(-3, 8));
    const endAt = toInstant(Date.parse(startAt) + HOUR);
    if (number % 2)
      add('appointment', { requestId, ownerId: request.assigneeId, startAt, endAt }, at);
    if (number % 5 === 0)
      add('task', { requestId, title: `Task ${number}`, assigneeId: request.assigneeId }, at);
  }
  return office;
}

let release;

/** Lets the disk give Home's copy alone. Gives what lets the other records through. */
async function holdBackRecords() {
  const manifestKey = (await AsyncStorage.getAllKeys()).find((key) => key.endsWith('manifest'));
  const { chunks } = JSON.parse(await AsyncStorage.getItem(manifestKey));
  const firstKey = manifestKey.replace('manifest', chunks.team[0]);
  const read = AsyncStorage.multiGet.getMockImplementation();
  const released = new Promise((resolve) => (release = resolve));
  AsyncStorage.multiGet.mockImplementation(async (keys) => {
    if (!keys.includes(firstKey)) return read(keys);
    AsyncStorage.multiGet.mockImplementation(read);
    await released;
    return read(keys);
  });
  return () => happen(release);
}

const allText = () =>
  screen
    .getAllByText(/./)
    .map(({ children }) => children.filter((child) => typeof child === 'string').join(''));

describe('reopening', () => {
  // Or a test that fails would leave the app unable to close.
  afterEach(() => release());

  test.each([0, 3])(
    'after %i days, Home is already whole before the other records are read',
    async (days) => {
      const { server, lena } = busyOffice(days);
      await signInEarlier(server, lena);
      jest.setSystemTime(Date.now() + days * DAY);
      const readTheRest = await holdBackRecords();
      await openApp(server);
      const atFirst = allText();
      await readTheRest();

      expect(atFirst).toEqual(
        expect.arrayContaining(['Gone quiet', 'New requests in the team', 'Awaiting an outcome']),
      );
      expect(atFirst).toEqual(allText());
    },
  );

  test('if the other records prove damaged, an open sheet closes and they are fetched again', async () => {
    const { server, lena } = smallOffice();
    await signInEarlier(server, lena);
    const readTheRest = await holdBackRecords();
    await openApp(server);
    await press('button', 'Add a task');
    await screen.findByRole('button', { name: 'Save task' });
    server.isReachable = false;
    const keys = await AsyncStorage.getAllKeys();
    await AsyncStorage.multiRemove(keys.filter((key) => /cache\/\d+$/.test(key)));
    await readTheRest();

    await see('The first sync needs a connection');
    server.isReachable = true;
    await press('button', 'Try again');
    await see('Order the survey');
    expect(screen.queryByRole('button', { name: 'Save task' })).toBeNull();
  });

  test('another screen waits for all records, and so does a task ticked off on Home', async () => {
    const { server, lena, ids } = smallOffice();
    await signInEarlier(server, lena);
    const readTheRest = await holdBackRecords();
    await openApp(server);
    await press('checkbox', /Order the survey/);
    await press('link', 'Customers');
    const shownEarly = screen.queryByRole('heading', { name: 'Customers' });
    await readTheRest();

    expect(shownEarly).toBeNull();
    await see('M. Collins');
    expect(server.records.get('task', ids.task).done).toBe(true);
  });
});
