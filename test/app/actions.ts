import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';
import { appStateListeners, settle } from './openApp';

export const IS_ANDROID = Platform.OS === 'android';

/** Lets something happen to the app, and the app answer it. */
export async function happen(event) {
  await act(async () => void event());
  await settle();
}

export const fire = (element, event, payload = undefined) =>
  happen(() => fireEvent(element, event, payload));

export const press = async (role, name) => fire(await screen.findByRole(role, { name }), 'press');

export const type = async (label, text) =>
  fire(await screen.findByLabelText(label), 'changeText', text);

export const see = (text) => screen.findAllByText(text);

/** Chooses among the actions that the system's menu was given. */
export async function chooseFromMenu(name, title) {
  let menu = await screen.findByRole('button', { name });
  while (!menu.props.onPressAction) menu = menu.parent;
  const { id } = menu.props.actions.find((action) => action.title === title);
  await fire(menu, 'pressAction', { nativeEvent: { event: id } });
}

export const pressBack = () => happen(() => DeviceEventEmitter.emit('hardwareBackPress'));

export const followLink = (url) => happen(() => Linking.addEventListener.mock.lastCall[1]({ url }));

export const moveAppTo = (state) =>
  happen(() => [...appStateListeners].forEach((listener) => listener(state)));
