import { randomUUID } from 'node:crypto';
import { edits } from '@domain/sync/edits';
import { screen, waitFor } from 'expo-router/testing-library';
import { MemoryServer } from '../standIns/MemoryServer';
import { chooseFromMenu, openApp, press, type } from './openApp';

test('a new user signs up, creates a team and logs a request', async () => {
  const server = new MemoryServer();
  await openApp(server);
  await press('button', 'New here? Sign up');
  await type('Your name', 'Nina Novak');
  await type('E-mail', 'nina@office.example');
  await type('Password', 'a long enough phrase');
  await press('button', 'Create account');
  await type('Team name', 'Novak Homes');
  await press('button', 'Create team');

  await press('button', 'New request');
  await type('Customer name', 'Maya Collins');
  await press('radio', 'Sale');
  await press('button', 'Save request');
  expect(await screen.findByRole('heading', { name: 'Maya Collins' })).toBeOnTheScreen();
  await waitFor(() => expect(server.all('request')).toMatchObject([{ transactionType: 'sale' }]));
});

describe('in an office with a request', () => {
  const [customerId, requestId] = [randomUUID(), randomUUID()];

  async function open(path) {
    const server = new MemoryServer();
    const lena = server.addMember('Lena Lead');
    server.apply(lena.user, [
      edits.create('customer', customerId, { name: 'Maya Collins', phones: ['+447700900123'] }),
      edits.create('request', requestId, {
        customerId,
        transactionType: 'rental',
        propertyType: 'flat',
      }),
      edits.create('note', randomUUID(), {
        parentType: 'request',
        parentId: requestId,
        text: 'Wants a balcony',
      }),
    ]);
    await openApp(
      server,
      lena,
      path.replace(':request', requestId).replace(':customer', customerId),
    );
    return server;
  }

  test.each([
    ['/', 'Maya Collins'],
    ['/requests', 'Flat to rent'],
    ['/requests/:request?tab=notes', 'Wants a balcony'],
    ['/requests/:request?tab=history', 'Request created'],
    ['/requests/:request/edit', 'Save request'],
    ['/customers', '+44 7700 900123'],
    ['/customers/:customer', 'Flat to rent'],
    ['/customers/new', 'Save customer'],
    ['/settings', 'Lead at Test Estates'],
  ])('%s shows %j', async (path, shown) => {
    await open(path);
    expect(await screen.findByText(shown)).toBeOnTheScreen();
  });

  test('the native menu changes its status', async () => {
    const server = await open('/requests');
    await chooseFromMenu('Status: New', 'contacted');
    expect(await screen.findByRole('button', { name: 'Status: Contacted' })).toBeOnTheScreen();
    await waitFor(() => expect(server.all('request')).toMatchObject([{ status: 'contacted' }]));
  });
});
