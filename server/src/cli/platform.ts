import {
  MAX_PAGE_SIZE,
  errorBodySchema,
  normalizeIdentifier,
  type Facility,
  type Page,
  type Provider,
} from '@doctor-companion/domain';
import {Option, type Command} from 'commander';
import {listTable, recordTable, type Columns} from './output';

const TIMEOUT_MS = 30_000;

type Query = Record<string, string | undefined>;

interface ConnectionOptions {
  url: string;
  key?: string;
  json?: boolean;
}

/** An administrator's command's view of the platform API and of the terminal. */
export class Platform {
  constructor(private readonly options: ConnectionOptions) {}

  async call<Reply>(
    method: string,
    path: string,
    body?: object,
  ): Promise<Reply> {
    const {url, key} = this.options;
    if (!key) {
      throw new Error('Give a platform key with --key or PLATFORM_KEY.');
    }
    const reply = await fetch(`${url.replace(/\/+$/, '')}/platform${path}`, {
      method,
      headers: {
        authorization: `Bearer ${key.trim()}`,
        'content-type': 'application/json',
      },
      body: body && JSON.stringify(body),
      signal: AbortSignal.timeout(TIMEOUT_MS),
    }).catch(() => {
      throw new Error(
        `No server answers at ${url}. Set --url or PLATFORM_URL.`,
      );
    });
    const answer: unknown = await reply.json().catch(() => {
      throw new Error(
        `${url} answered ${reply.status}, but not as Doctor Companion does.`,
      );
    });
    if (!reply.ok) {
      const refusal = errorBodySchema.safeParse(answer).data;
      throw new Error(
        `Refused (${reply.status}): ${refusal?.message ?? reply.statusText}`,
      );
    }
    return answer as Reply;
  }

  /** A list's items, across its pages, up to `most`. */
  async list<Item>(
    path: string,
    query: Query = {},
    most = Infinity,
  ): Promise<Item[]> {
    const items: Item[] = [];
    let cursor: string | null | undefined;
    while (cursor !== null && items.length < most) {
      const limit = String(Math.min(MAX_PAGE_SIZE, most - items.length));
      const given = Object.entries({...query, cursor, limit}).filter(
        (entry): entry is [string, string] => entry[1] !== undefined,
      );
      const page = await this.call<Page<Item>>(
        'GET',
        `${path}?${new URLSearchParams(given)}`,
      );
      items.push(...page.items);
      cursor = page.nextCursor;
    }
    return items;
  }

  facilities(): Promise<Facility[]> {
    return this.list('/facilities');
  }

  /** By id or name. With neither, the only facility that the key reaches. */
  async facility(idOrName?: string): Promise<Facility> {
    const all = await this.facilities();
    const wanted = idOrName && normalizeIdentifier(idOrName);
    const [match, ...others] = all.filter(
      ({id, name}) =>
        !wanted || id === wanted || normalizeIdentifier(name) === wanted,
    );
    if (!match || others.length > 0) {
      const choices = all.map(({id, name}) => `\n  ${id}  ${name}`).join('');
      throw new Error(
        `Name one facility, by its name or id:${choices || ' there is none yet.'}`,
      );
    }
    return match;
  }

  /** By id, username or e-mail address. */
  async provider(identifier: string): Promise<Provider> {
    const [match] = await this.list<Provider>('/providers', {identifier});
    if (!match) {
      throw new Error(`This key reaches no account "${identifier}".`);
    }
    return match;
  }

  /** Prints `forPeople`, or with --json the reply itself. */
  print(reply: unknown, forPeople: string) {
    console.log(this.options.json ? JSON.stringify(reply, null, 2) : forPeople);
  }

  printList<Item>(items: Item[], columns: Columns<Item>) {
    this.print(items, this.options.json ? '' : listTable(items, columns));
  }

  printRecord<Item>(item: Item, columns: Columns<Item>) {
    this.print(item, recordTable(item, columns));
  }
}

/** Adds a group of administrator's commands, and gives its actions the platform. */
export function adminGroup(
  program: Command,
  name: string,
  description: string,
) {
  const group = program
    .command(name)
    .description(description)
    .configureHelp({showGlobalOptions: true})
    .addOption(
      new Option('--url <address>', "the server's address")
        .env('PLATFORM_URL')
        .default('http://127.0.0.1:4000'),
    )
    .addOption(
      new Option('--key <key>', 'an operator or facility key').env(
        'PLATFORM_KEY',
      ),
    )
    .option('--json', 'print JSON, for scripts');
  return {group, platform: new Platform(group.opts<ConnectionOptions>())};
}
