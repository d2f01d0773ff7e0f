/** A photo that is being sent, or that could not be. */
export interface Transfer {
  share?: number;
  failure?: string;
}

export interface PhotoState {
  /** Photos whose full picture is on this device. */
  heldIds: ReadonlySet<string>;
  transfers: Readonly<Record<string, Transfer | undefined>>;
}
