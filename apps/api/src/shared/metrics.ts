import express from 'express';
import { collectDefaultMetrics, Counter, Gauge, Histogram, register } from 'prom-client';
import type { Context } from './context';

export const requestSeconds = new Histogram({
  name: 'keystand_request_duration_seconds',
  help: 'Time to answer a request; for a stream, how long it stayed open',
  labelNames: ['method', 'route', 'status'],
});

export const jobRuns = new Counter({
  name: 'keystand_job_runs_total',
  help: 'Scheduled jobs that this server ran',
  labelNames: ['name', 'outcome'],
});

/** An app of its own, so that the public port never serves metrics. */
export function createMetricsApp({ feed }: Context) {
  collectDefaultMetrics();
  new Gauge({
    name: 'keystand_open_streams',
    help: 'Phones receiving live changes from this server',
    collect() {
      this.set(feed.subscriberCount);
    },
  });
  return express().get('/metrics', async (_req, res) => {
    res.type(register.contentType).send(await register.metrics());
  });
}
