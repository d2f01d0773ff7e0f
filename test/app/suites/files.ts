import { PHOTO_EDGE } from '@domain/listings/photos';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import * as Picker from 'expo-image-picker';
import { waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { IS_ANDROID, press, see } from '../actions';
import { openOfficeAt } from '../office';
import { openApp } from '../openApp';

const PHOTOS = '/listings/:listing?tab=photos';
const ONE_PHOTO = { canceled: false, assets: [{ uri: 'file:///picked.heic', fileSize: 3e6 }] };

describe('files', () => {
  test.each([
    ['Take photo', Picker.requestCameraPermissionsAsync, Picker.launchCameraAsync],
    ['Add photos', Picker.requestMediaLibraryPermissionsAsync, Picker.launchImageLibraryAsync],
  ])('“%s” explains a refusal, and works once it is allowed', async (button, ask, launch) => {
    const { server } = await openOfficeAt(PHOTOS);
    ask.mockResolvedValueOnce({ granted: false });
    await press('button', button);
    await see(/access is off/);
    await press('button', 'Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(launch).not.toHaveBeenCalled();

    ask.mockResolvedValue({ granted: true });
    launch.mockResolvedValueOnce({ canceled: true, assets: null }).mockResolvedValueOnce(ONE_PHOTO);
    await press('button', button);
    await press('button', button);
    expect(server.all('image')).toMatchObject([{ width: PHOTO_EDGE.full }]);
  });

  test('a photo taken offline waits through a restart, and is sent from its file', async () => {
    const { server, pathTo } = await openOfficeAt(PHOTOS);
    server.isReachable = false;
    Picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
    Picker.launchCameraAsync.mockResolvedValueOnce(ONE_PHOTO);
    await press('button', 'Take photo');
    await see('Pending');

    for (const cached of Paths.cache.list()) cached.delete();
    server.isReachable = true;
    await openApp(server, pathTo(PHOTOS));
    const [{ id }] = server.all('image');
    const [part] = server.calls.find(({ name }) => name === `POST /images/${id}`).input.getParts();
    expect(part).toMatchObject({ fieldName: 'file', type: 'image/jpeg' });
    expect(await new File(part.uri).text()).toContain(`jpeg ${PHOTO_EDGE.full}x`);
  });

  if (IS_ANDROID) {
    test('a photo arrives though the system ended the app behind the camera', async () => {
      const { server, pathTo } = await openOfficeAt(PHOTOS);
      Picker.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: true });
      Picker.launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
      await press('button', 'Take photo');
      Picker.getPendingResultAsync.mockResolvedValueOnce(ONE_PHOTO);
      await openApp(server, pathTo(PHOTOS));
      await waitFor(() => expect(server.all('image')).toHaveLength(1));
    });
  }

  test('a download goes to the share sheet, each time that it is asked for', async () => {
    const { server } = await openOfficeAt('/settings/delete-my-data');
    for (const name of ['Lena', 'Lëna']) {
      server.routes['GET /me/data'] = () => ({ name });
      await press('button', 'Download my data first');
      const [uri, { mimeType }] = shareAsync.mock.lastCall;
      expect(mimeType).toBe('application/json');
      expect(JSON.parse(await new File(uri).text())).toEqual({ name });
    }
  });

  test('a file picked for import is sent from where the picker put it', async () => {
    const { server } = await openOfficeAt('/import');
    const file = { uri: 'file:///cache/1.csv', name: 'people.csv' };
    getDocumentAsync.mockResolvedValueOnce({ assets: [{ ...file, mimeType: null }] });
    await press('button', 'Choose a file');
    const { input } = server.calls.find(({ name }) => name === 'POST /imports/preview');
    // Android refuses to send a file of no type.
    expect(input.getParts().at(-1)).toMatchObject({ ...file, type: 'application/octet-stream' });
  });
});
