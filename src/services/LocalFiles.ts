import type { Keyed } from './KeyValueStore';

/** JPEG files on this device, which outlive a restart. Their keys are listed oldest first. */
export interface LocalFiles extends Keyed {
  write(key: string, bytes: ArrayBuffer): Promise<void>;
  /** An address that an image can be drawn from, if the file is there. */
  locate(key: string): Promise<string | undefined>;
  /** The file as the `file` part of a multipart body. */
  asForm(key: string): Promise<FormData>;
}
