/** A phone's notifications and background tasks, behind the calls that Expo's libraries offer. */
export const phone = {
  reset() {
    Object.assign(phone, {
      granted: true,
      channels: new Set(),
      pending: new Map(),
      tray: new Map(),
      /** The title of each notification that was ever shown. */
      rung: [],
      badge: 0,
      lastTap: null,
    });
  },

  fireAlarms() {
    for (const request of phone.pending.values())
      if (request.trigger.date <= Date.now()) show(request);
  },
};

function show(request) {
  phone.pending.delete(request.identifier);
  phone.tray.set(request.identifier, request);
  phone.rung.push(request.content.title);
}

export const AndroidImportance = { HIGH: 6 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = () => {};
export const addNotificationResponseReceivedListener = () => {};
export const getLastNotificationResponse = () => phone.lastTap;
export const clearLastNotificationResponse = () => (phone.lastTap = null);
export const setNotificationChannelAsync = async (id) => phone.channels.add(id);
export const getPermissionsAsync = async () => ({ granted: phone.granted, canAskAgain: true });
export const getAllScheduledNotificationsAsync = async () => [...phone.pending.values()];
export const cancelScheduledNotificationAsync = async (id) => phone.pending.delete(id);
export const dismissNotificationAsync = async (id) => phone.tray.delete(id);
export const setBadgeCountAsync = async (count) => (phone.badge = count);

export const getPresentedNotificationsAsync = async () =>
  [...phone.tray.values()].map((request) => ({ request }));

export function requestPermissionsAsync() {
  phone.granted = phone.channels.size > 0;
  return getPermissionsAsync();
}

export async function scheduleNotificationAsync(request) {
  if (request.trigger?.date) phone.pending.set(request.identifier, request);
  else show(request);
}

export const BackgroundTaskResult = { Success: 1 };
export const defineTask = (_name, run) => (phone.runBackgroundTask = run);
export const registerTaskAsync = async () => {};
