import {mkdir, writeFile} from 'node:fs/promises';
import {join} from 'node:path';
import {createTransport} from 'nodemailer';
import {newId} from '../db/ids';
import type {Mailer} from '../services';

export interface MailSettings {
  /** Unset, mail is written to the outbox instead. */
  smtpUrl?: string;
  from?: string;
  outboxDirectory: string;
}

export function createMailer({
  smtpUrl,
  from = 'doctor-companion@localhost',
  outboxDirectory,
}: MailSettings): Mailer {
  if (smtpUrl) {
    const smtp = createTransport(smtpUrl);
    return {
      async send(mail) {
        await smtp.sendMail({...mail, from});
      },
    };
  }

  const composer = createTransport({streamTransport: true, buffer: true});
  return {
    async send(mail) {
      const {message} = await composer.sendMail({...mail, from});
      await mkdir(outboxDirectory, {recursive: true, mode: 0o700});
      await writeFile(join(outboxDirectory, `${newId()}.eml`), message, {
        mode: 0o600,
      });
    },
  };
}
