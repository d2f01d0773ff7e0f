import { buffer } from 'node:stream/consumers';
import { createGzip } from 'node:zlib';
import { GZIP_OPTIONS } from '@server/http/compression';
import { pageBody, pageEnding, type StoredPage } from './readPage';

/** Starts compressing a page before it is asked for. Gives the function that adds the time and ends it. */
export function packPage(page: StoredPage) {
  const gzip = createGzip(GZIP_OPTIONS);
  const packed = buffer(gzip);
  gzip.write(pageBody(page));
  return (now: Date) => {
    gzip.end(pageEnding(now));
    return packed;
  };
}
