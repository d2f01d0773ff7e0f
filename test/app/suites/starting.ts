import { edits } from '@domain/sync/edits';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from 'expo-router/testing-library';
import * as SecureStore from 'expo-secure-store';
import { MemoryServer } from '../../standIns/MemoryServer';
import { chooseFromMenu, moveAppTo, press, see, type } from '../actions';
import { openOfficeAt, smallOffice } from '../office';
import { closeApp, openApp } from '../openApp';

describe('starting', () => {
  test('a new user reads the introduction, signs up, creates a team and logs a request', async () => {
    const server = new MemoryServer();
    await openApp(server);
    await see('Never lose an inquiry');
    await press('button', 'Next');
    await see('No signal needed');
    await press('button', 'Next');
    await press('button', 'Get started');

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
    await screen.findByRole('heading', { name: 'Maya Collins' });
    expect(server.all('request')).toMatchObject([{ transactionType: 'sale' }]);
  });

  test('an introduction that was skipped does not come back', async () => {
    const server = new MemoryServer();
    await openApp(server);
    await press('button', 'Skip');
    await openApp(server);
    await screen.findByRole('heading', { name: 'Sign in' });
  });

  test('tokens are in the keychain alone, and do not outlive a reinstall', async () => {
    const { server, lena } = await openOfficeAt('/requests');
    const [key, stored, { keychainAccessible }] = SecureStore.setItemAsync.mock.lastCall;
    expect(stored).toContain(lena.refreshToken);
    expect(keychainAccessible).toBe(SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY);
    const disk = String(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
    expect(disk).toContain('Maya Collins');
    expect(disk).not.toContain(lena.refreshToken);

    await closeApp();
    await AsyncStorage.clear();
    await openApp(server);
    expect(await SecureStore.getItemAsync(key)).toBe('{}');
  });

  test('a change made offline outlives a restart, and is sent on return to the front', async () => {
    const { server } = await openOfficeAt('/requests');
    server.isReachable = false;
    await chooseFromMenu(/^Status/, 'Offer');
    await openApp(server, '/requests');
    await screen.findByRole('button', { name: 'Status: Offer' });

    await moveAppTo('background');
    server.isReachable = true;
    expect(server.all('request')).toMatchObject([{ status: 'appointment_set' }]);
    await moveAppTo('active');
    expect(server.all('request')).toMatchObject([{ status: 'offer' }]);
  });

  test('news that a dead socket missed comes on return to the front', async () => {
    const { server, lena, ids } = await openOfficeAt('/requests');
    await moveAppTo('background');
    server.sockets.clear();
    server.apply(lena.user, [edits.update('customer', ids.customer, { name: 'Maya Hart' })]);
    await moveAppTo('active');
    expect(screen.getByText('Maya Hart')).toBeOnTheScreen();
  });

  test('a phone that does not know the team’s time zone still opens and edits the team', async () => {
    const office = smallOffice();
    const { server } = office;
    const team = server.records.get('team', server.teamId);
    server.records.put('team', { ...team, timeZone: 'Europe/Newly_Named' });
    await openOfficeAt('/league', office);
    await see(/Lena/);
    await openApp(server, '/team');
    await press('switch', /league/i);
    expect(server.records.get('team', team.id).leagueEnabled).toBe(false);
  });
});
