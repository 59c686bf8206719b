import { type ChangedTopic, coalesced, type Driver, type Standing, type Vehicle } from '@keystand/shared';
import pg from 'pg';
import type { Logger } from 'pino';
import type { EntityManager } from 'typeorm';

export const CHANNEL = 'keystand_changes';
const RETRY_MS = 500;
const PROBE_MS = 5000;

/** What one server tells the others. A NOTIFY holds under 8,000 bytes, so a vehicle goes by its id. */
export type ChangeNotice = (VehicleNotice & { vehicleId: string }) | SmallChange;

/** What a subscriber is told. The vehicle is as it stands now, which may be some changes later. */
export type Change = (VehicleNotice & { vehicle: Vehicle }) | SmallChange;

type VehicleNotice = { kind: 'vehicle'; siteId: string; before: Standing | null };

type SmallChange =
  | { kind: 'driver'; siteId: string; driver: Driver }
  | ({ kind: 'changed'; topic: ChangedTopic } & ({ orgId: string } | { siteId: string }))
  /** The user's role, sites or account changed: their streams end, and must be opened afresh. */
  | { kind: 'access'; orgId: string; userId: string }
  | { kind: 'signed_out'; orgId: string; sessionId: string };

/** Tells every server. Inside a transaction, nothing is sent until it commits. */
export async function publish(db: Pick<EntityManager, 'query'>, ...changes: ChangeNotice[]) {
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

/** Hears the changes that any server publishes, and passes them to this server's subscribers in order. */
export class ChangeFeed {
  private readonly subscribers = new Map<string, Set<Subscriber>>();
  private readonly undelivered: ChangeNotice[] = [];
  private client?: pg.Client;
  private timer?: NodeJS.Timeout;
  private closed = false;

  constructor(
    private readonly databaseUrl: string,
    private readonly log: Logger,
    private readonly findVehicles: (ids: string[]) => Promise<Vehicle[]>,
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
    client.on('notification', ({ payload }) => payload && this.receive(JSON.parse(payload)));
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

  private subscribersTo(notice: ChangeNotice) {
    return [...(this.subscribers.get('siteId' in notice ? notice.siteId : notice.orgId) ?? [])];
  }

  private receive(notice: ChangeNotice) {
    if (this.subscribersTo(notice).length === 0) return;
    this.undelivered.push(notice);
    void this.deliverWaiting();
  }

  /** Notices that arrive while vehicles are being read share the next read. */
  private readonly deliverWaiting = coalesced(async () => {
    const notices = this.undelivered.splice(0);
    try {
      await this.deliver(notices);
    } catch (error) {
      this.log.warn({ err: error }, 'Could not read changed vehicles; ending their streams');
      notices.flatMap((notice) => this.subscribersTo(notice)).forEach((subscriber) => subscriber.onGap());
    }
  });

  private async deliver(notices: ChangeNotice[]) {
    const ids = notices.flatMap((notice) => (notice.kind === 'vehicle' ? notice.vehicleId : []));
    const vehicles = ids.length > 0 ? await this.findVehicles(ids) : [];
    const byId = new Map(vehicles.map((vehicle) => [vehicle.id, vehicle]));
    for (const notice of notices) {
      const tell = (change: Change) =>
        this.subscribersTo(notice).forEach((subscriber) => subscriber.onChange(change));
      if (notice.kind !== 'vehicle') {
        tell(notice);
        continue;
      }
      const vehicle = byId.get(notice.vehicleId);
      if (vehicle) tell({ ...notice, vehicle });
    }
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
