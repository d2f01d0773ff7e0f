/** How the browser's tabs, which share one storage, keep out of each other's way. */
export interface TabLink {
  /** Runs `work` once no other tab holds the lock. */
  withLock<Result>(name: string, work: () => Promise<Result>): Promise<Result>;
  /** What one tab posts, the others hear. */
  openChannel<Message>(
    name: string,
    hear: (message: Message) => void,
  ): { post(message: Message): void; close(): void };
}
