import { EventEmitter, once } from 'node:events';
import { get } from 'node:http';
import { createParser } from 'eventsource-parser';

/** Opens a site's event stream as a person, and resolves once it is ready. */
export async function openStream(url, person, siteId) {
  const request = get(`${url}/sites/${siteId}/events`, {
    headers: { Authorization: `Bearer ${person.accessToken()}` },
  });
  const [response] = await once(request, 'response');
  if (response.statusCode !== 200) throw new Error(`The stream answered ${response.resume().statusCode}`);

  const events = [];
  const arrivals = new EventEmitter();
  const parser = createParser({
    onEvent({ event, data }) {
      events.push({ name: event, data: JSON.parse(data) });
      arrivals.emit('events');
    },
  });
  response.setEncoding('utf8').on('data', (chunk) => parser.feed(chunk));

  const stream = {
    events,
    /** The data of the first event, past or to come, with this name that passes the test. */
    async next(name, test = (_data) => true) {
      for (;;) {
        const found = events.find((event) => event.name === name && test(event.data));
        if (found) return found.data;
        await once(arrivals, 'events');
      }
    },
    ended: new Promise((resolve) => response.on('close', resolve).on('error', resolve)),
    close: () => request.destroy(),
  };
  await stream.next('ready');
  return stream;
}
