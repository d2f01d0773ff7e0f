import { sendAlert } from '@domain/alerts/sendAlert';
import { reminderTime } from '@domain/appointments/reminders';
import * as Notifications from 'expo-notifications';
import { screen } from 'expo-router/testing-library';
import { phone } from '../../standIns/phoneSystem';
import { happen, IS_ANDROID, moveAppTo, press, see } from '../actions';
import { openOfficeAt, smallOffice } from '../office';
import { openApp, signInEarlier, startInBackground } from '../openApp';

const tapOn = (request) => ({ notification: { request } });

function alertOfNote({ server, lena, pathTo }) {
  const path = pathTo('/requests/:request?tab=notes');
  sendAlert(server.deed(), [lena.user.id], { kind: 'note', title: 'Adam wrote a note', path });
  server.apply(lena.user, []);
}

describe('alerts', () => {
  test('allowing them sets the reminder, whose tap starts the app at its appointment', async () => {
    phone.granted = false;
    const { server } = await openOfficeAt('/settings');
    expect(phone.pending.size).toBe(0);
    Notifications.requestPermissionsAsync.mockImplementationOnce(async () => {
      phone.granted = true;
      return { granted: true };
    });
    await press('button', /Alerts on this device/);
    const [reminder] = phone.pending.values();
    expect(reminder.trigger).toEqual({
      type: 'date',
      date: reminderTime(server.all('appointment')[0]),
      channelId: IS_ANDROID ? 'reminders' : undefined,
    });

    phone.lastTap = tapOn(reminder);
    await openApp(server);
    await see(/At the office/);
    expect(screen).toHavePathnameWithParams(reminder.content.data.path);
  });

  test('allowing them in the system’s settings is noticed on return', async () => {
    phone.granted = false;
    await openOfficeAt('/settings');
    await see('Turn on');
    await moveAppTo('background');
    phone.granted = true;
    await moveAppTo('active');
    expect(screen.queryByText('Turn on')).toBeNull();
    expect(phone.pending.size).toBe(1);
  });

  test('one that arrives is raised, and its tap opens it and marks it read', async () => {
    const office = await openOfficeAt('/tasks');
    await happen(() => alertOfNote(office));
    expect([phone.rung, phone.badge]).toEqual([['Adam wrote a note'], 2]);

    const [hearTap] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
    await happen(() => hearTap(tapOn(...phone.tray.values())));
    await see('Wants a balcony');
    expect([phone.tray.size, phone.badge]).toEqual([0, 1]);
  });

  test('a closed app that the system wakes catches up, or gives up if offline', async () => {
    const office = smallOffice();
    await signInEarlier(office.server, office.lena);
    alertOfNote(office);
    for (const isReachable of [false, true]) {
      office.server.isReachable = isReachable;
      await startInBackground(office.server);
      await Promise.all([phone.runBackgroundTask(), jest.advanceTimersByTimeAsync(100)]);
      expect(phone.rung).toEqual(isReachable ? ['Adam wrote a note'] : []);
    }
  });
});
