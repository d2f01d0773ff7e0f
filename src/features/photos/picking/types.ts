export type PhotoSource = 'camera' | 'gallery';

export interface PickedFile {
  name: string;
  size: number | undefined;
  /** Gives an upright JPEG that is small enough to send, or rejects if this is no picture. */
  shrink(): Promise<{ bytes: ArrayBuffer; width: number; height: number }>;
}

export interface PhotoPicker {
  hasCamera(): boolean;
  /** The limit is a wish: the caller counts what comes back. */
  pick(source: PhotoSource, limit: number): Promise<PickedFile[] | 'denied'>;
  /** What was picked while the system had closed the app to make room for the camera. */
  recover(): Promise<PickedFile[]>;
}

export const JPEG_QUALITY = 0.85;
