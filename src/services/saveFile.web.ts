import { MINUTE } from '@domain/time';
import type { NamedFile } from './NamedFile';

/** Hands a file to the user as a download. */
export async function saveFile({ name, mimeType, content }: NamedFile) {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads the address only once the user has agreed to the download.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
}
