import type { ChangedTopic, Driver, Standing, Vehicle } from '@keystand/shared';
import pg from 'pg';
import type { Logger } from 'pino';
import type { EntityManager } from 'typeorm';

export const CHANNEL = 'keystand_changes';
const RETRY_MS = 500;
const PROBE_MS = 5000;

/** Each must fit a NOTIFY's 8,000 bytes; the limits on a vehicle's fields and photos see to that. */
export type Change =
  | { kind: 'vehicle'; siteId: string; vehicle: Vehicle; before: Standing | null }
  | { kind: 'driver'; siteId: string; driver: Driver }
  | { kind: 'changed'; orgId: string; topic: ChangedTopic }
  /** The user's role, sites or account changed: their streams end, and must be opened afresh. */
  | { kind: 'access'; orgId: string; userId: string };

/** Tells every server. Inside a transaction, nothing is sent until it commits. */
export async function publish(db: Pick<EntityManager, 'query'>, ...changes: Change[]) {
  await db.query(`SELECT pg_notify('${CHANNEL}', change) FROM unnest($1::text[]) change`, [
    changes.map((change) => JSON.stringify(change)),
  ]);
}

interface Subscriber {
  siteId: string;
  orgId: string;
  onChange(change: Change): void;
  /** Changes may be missed from here on. */
  onGap(): void;
}

/** This server's ear on the changes that any server publishes. */
export class ChangeFeed {
  private readonly subscribers = new Map<string, Set<Subscriber>>();
  private client?: pg.Client;
  private timer?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly log: Logger,
  ) {}

  get isListening() {
    return this.client !== undefined;
  }

  get subscriberCount() {
    return new Set([...this.subscribers.values()].flatMap((group) => [...group])).size;
  }

  /** Listens, and keeps trying to whenever the connection is lost. */
  async listen() {
    const client = new pg.Client({
      connectionString: this.databaseUrl,
      application_name: 'keystand-listener',
      connectionTimeoutMillis: PROBE_MS,
      query_timeout: PROBE_MS,
    });
    const onError = (error: unknown) => {
      if (this.client === client) this.retry(client, error);
    };
    client.on('error', onError);
    client.on('notification', ({ payload }) => payload && this.deliver(JSON.parse(payload)));
    try {
      await client.connect();
      await client.query(`LISTEN ${CHANNEL}`);
    } catch (error) {
      return this.retry(client, error);
    }
    if (this.closed) return client.end();
    this.client = client;
    // A connection that dies silently would otherwise look like a quiet site.
    this.timer = setInterval(() => client.query('SELECT').catch(onError), PROBE_MS);
  }

  subscribe(subscriber: Subscriber) {
    const groups = [subscriber.siteId, subscriber.orgId].map((key) => {
      const group = this.subscribers.get(key) ?? new Set();
      this.subscribers.set(key, group);
      return group.add(subscriber);
    });
    return () => groups.forEach((group) => group.delete(subscriber));
  }

  /** Stops listening, which ends every stream. */
  async close() {
    const { client } = this;
    this.closed = true;
    this.stop();
    await client?.end();
  }

  private deliver(change: Change) {
    const group = this.subscribers.get('siteId' in change ? change.siteId : change.orgId);
    group?.forEach((subscriber) => subscriber.onChange(change));
  }

  private stop() {
    clearTimeout(this.timer);
    this.client = undefined;
    this.subscribers.forEach((group) => group.forEach((subscriber) => subscriber.onGap()));
  }

  private retry(client: pg.Client, error: unknown) {
    this.log.warn({ err: error }, 'Not listening for changes; trying again');
    this.stop();
    void client.end();
    if (!this.closed) this.timer = setTimeout(() => void this.listen(), RETRY_MS);
  }
}
