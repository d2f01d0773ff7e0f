import { createReadStream, createWriteStream } from 'node:fs';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { deriveKeys } from '@server/keys';
import { Decrypter, Encrypter } from 'age-encryption';
import { extract, pack, type Pack } from 'tar-stream';

// A backup is a tar file encrypted with age: the dump in numbered parts, and then the photos.
export const DUMP_FOLDER = 'database/';
export const FILES_FOLDER = 'files/';

export interface Entry {
  name: string;
  content: Buffer;
}

// The passphrase is a 256-bit key, which needs no stretching.
const SCRYPT_WORK_FACTOR = 10;

const passphraseFrom = (secret: string) => deriveKeys(secret)('backups').toString('hex');

export async function writeArchive(file: string, secret: string, entries: AsyncIterable<Entry>) {
  const encrypter = new Encrypter();
  encrypter.setPassphrase(passphraseFrom(secret));
  encrypter.setScryptWorkFactor(SCRYPT_WORK_FACTOR);

  const tar = pack();
  const encrypted = await encrypter.encrypt(asWebStream(Readable.from(tar, { objectMode: false })));
  fill(tar, entries).catch((error) => tar.destroy(error));
  await pipeline(encrypted, createWriteStream(file, { mode: 0o600, flush: true }));
}

async function fill(tar: Pack, entries: AsyncIterable<Entry>) {
  for await (const { name, content } of entries) {
    await new Promise<void>((resolve, reject) =>
      tar
        .entry({ name }, content, (error) => (error ? reject(error) : resolve()))
        .on('error', reject),
    );
  }
  tar.finalize();
}

/** Throws, at the latest after the last entry, if a byte of the file was changed or lost. */
export async function* readArchive(file: string, secret: string): AsyncGenerator<Entry> {
  const decrypter = new Decrypter();
  decrypter.addPassphrase(passphraseFrom(secret));

  const tar = extract();
  const decrypted = await decrypter.decrypt(asWebStream(createReadStream(file)));
  pipeline(decrypted, tar as unknown as NodeJS.WritableStream).catch((error) => tar.destroy(error));
  for await (const entry of tar) yield { name: entry.header.name, content: await buffer(entry) };
}

// Without a strategy of its own, the stream reads thousands of chunks ahead.
const asWebStream = (stream: Readable) =>
  Readable.toWeb(stream, { strategy: { highWaterMark: 1 } }) as ReadableStream<Uint8Array>;
