export interface Clock {
  /** The present moment, in ISO 8601 and UTC. */
  now(): string;
}

export const systemClock: Clock = { now: () => new Date().toISOString() };
