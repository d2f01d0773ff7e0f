import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { Mail } from '@server/services/mailer';
import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent and passes nothing on. */
export async function startMailbox(onMail?: (mail: Mail) => void) {
  const unread: Mail[] = [];
  const arrivals = new EventEmitter().setMaxListeners(0);
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, { envelope }, done) {
      const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
      const mail = { to: envelope.rcptTo.map(({ address }) => address).join(), subject, text };
      unread.push(mail);
      onMail?.(mail);
      arrivals.emit('mail');
      done();
    },
  });
  const listener = smtp.listen(0, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `smtp://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    unread,
    /** The oldest unread message to this address, once there is one. */
    async take(to: string) {
      for (;;) {
        const mail = unread.find((waiting) => waiting.to === to);
        if (mail) return unread.splice(unread.indexOf(mail), 1)[0] as Mail;
        await once(arrivals, 'mail');
      }
    },
    stop: () => new Promise<void>((resolve) => smtp.close(resolve)),
  };
}
