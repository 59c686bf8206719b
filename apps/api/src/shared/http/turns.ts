import fastq from 'fastq';

type Work = () => Promise<unknown>;

/** Runs so many pieces of work at once, and the rest in the order that they came. */
export function turns(atOnce: number) {
  const queue = fastq.promise((work: Work) => work(), atOnce);
  return <T>(work: () => Promise<T>) => queue.push(work) as Promise<T>;
}

/** Turns of which one organisation can hold only some, so that its backlog keeps no other waiting. */
export function fairTurns({ inAll, each }: { inAll: number; each: number }) {
  const amongAll = turns(inAll);
  const lines = new Map<string | undefined, ReturnType<typeof turns>>();
  return <T>(orgId: string | undefined, work: () => Promise<T>) => {
    const amongOwn = lines.get(orgId) ?? turns(each);
    lines.set(orgId, amongOwn);
    return amongOwn(() => amongAll(work));
  };
}

// Heavy reads wait here, not in the connection pool. A report takes two connections, so together they hold six.

/** For reports and exports, which can take minutes. */
export const reportTurn = fairTurns({ inAll: 2, each: 1 });

/** For the long lists that a desk's phone keeps, which must not wait for a report. */
export const listTurn = fairTurns({ inAll: 2, each: 1 });

/** Takes a turn for each batch of an export, so that a slow reader holds none. */
export async function* inReportTurns<T>(orgId: string, batches: AsyncGenerator<T, void>) {
  const next = () => reportTurn(orgId, () => batches.next());
  try {
    for (let batch = await next(); !batch.done; batch = await next()) yield batch.value;
  } finally {
    await batches.return();
  }
}
