import axios, { type AxiosAdapter } from 'axios';
import { setTimeout as sleep } from 'node:timers/promises';
import { InMemoryServer } from '../../dev/inMemoryServer/InMemoryServer';

const MAIL_POLL_INTERVAL_MS = 50;
const MAIL_TIMEOUT_MS = 30_000;

const SECRET_PATTERNS = {
  code: /\b(\d{6})\b/,
  inviteToken: /\/open\/invite\/([\w-]+)/,
};

/** What a test needs from a server beyond its API. */
export interface ServerDriver {
  serverUrl: string;
  adapter: AxiosAdapter;
  /** The secret in the latest mail of its kind to `email`. */
  readMail(
    email: string,
    secret: keyof typeof SECRET_PATTERNS,
  ): Promise<string>;
  setClock(now: Date | null): Promise<void>;
}

export function createInMemoryDriver(): ServerDriver {
  const server = new InMemoryServer();
  return {
    serverUrl: 'http://server.test',
    adapter: server.adapter,
    async readMail(email, secret) {
      const kind = secret === 'code' ? 'signIn' : 'invite';
      const mail = server.database.mails.findLast(
        item => item.to === email && item.kind === kind,
      )!;
      return secret === 'code' ? mail.code : mail.token;
    },
    setClock: async now => server.setClock(now),
  };
}

export function createGoDriver(): ServerDriver {
  const serverUrl = String(process.env.TEST_SERVER_URL);
  return {
    serverUrl,
    adapter: axios.getAdapter('http'),
    async readMail(email, secret) {
      const deadlineMs = Date.now() + MAIL_TIMEOUT_MS;
      while (Date.now() < deadlineMs) {
        const { data } = await axios.get<{ text: string }[]>(
          `${serverUrl}/dev/mailbox`,
          { params: { to: email } },
        );
        const values = data.flatMap(
          mail => SECRET_PATTERNS[secret].exec(mail.text)?.[1] ?? [],
        );
        if (values.length > 0) {
          return values.at(-1)!;
        }
        await sleep(MAIL_POLL_INTERVAL_MS);
      }
      throw new Error(`no mail to ${email} holds a ${secret}`);
    },
    async setClock(now) {
      await axios.put(`${serverUrl}/dev/clock`, { now });
    },
  };
}
