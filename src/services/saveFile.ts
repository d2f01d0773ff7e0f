import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { NamedFile } from './NamedFile';

const UNFIT_FOR_A_PATH = /[\\/:*?"<>|#%]/g;

/** Hands a file to the user through the share sheet. */
export async function saveFile({ name, mimeType, content }: NamedFile) {
  // The receiving app may read a file after the sheet closes, so it is cleared by the next one.
  const folder = new Directory(Paths.cache, 'shared');
  if (folder.exists) folder.delete();
  folder.create();

  const file = new File(folder, name.replace(UNFIT_FOR_A_PATH, '_'));
  file.create();
  file.write(typeof content === 'string' ? content : new Uint8Array(content));
  await shareAsync(file.uri, { mimeType, dialogTitle: name });
}
