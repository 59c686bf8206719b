// The native side of XMLHttpRequest and of expo/fetch, on real sockets, and the signal that both depend on.
import NetInfo from '@react-native-community/netinfo';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

const { outside } = globalThis;
const requests = new Map();
const streams = new Set();
let hasSignal = true;
let lastId = 0;

/** The files that the phone has sent in this test. */
export const uploads = [];

function multipart(parts, url, type) {
  const isAndroid = Platform.OS === 'android';
  if (isAndroid && type && !type.startsWith('multipart/')) throw new Error(`multipart != ${type}`);
  const form = new outside.FormData();
  for (const { fieldName, string, uri, name, headers } of parts) {
    const partType = new Map(isAndroid ? headers : Object.entries(headers)).get('content-type');
    if (uri && isAndroid && !partType) throw new Error('Binary FormData part needs a content-type header.');
    const bytes = uri && Buffer.from(new File(uri).bytesSync());
    if (bytes) uploads.push({ path: new URL(url).pathname, bytes });
    form.append(fieldName, ...(bytes ? [new Blob([bytes], { type: partType }), name] : [string]));
  }
  return form;
}

async function send(id, { method, url, headers, data, responseType, incrementalUpdates }) {
  const { DeviceEventEmitter } = jest.requireActual('react-native');
  const request = new AbortController();
  const emit = (event, ...values) => requests.has(id) && DeviceEventEmitter.emit(event, [id, ...values]);
  requests.set(id, request);
  try {
    await Promise.resolve();
    if (!hasSignal) throw new Error('The Internet connection appears to be offline.');
    const { 'content-type': type, ...otherHeaders } = headers;
    const response = await outside.fetch(url, {
      method,
      signal: request.signal,
      // The server would drop an idle connection unnoticed while Jest compiles the next screen.
      headers: { ...(data.formData ? otherHeaders : headers), connection: 'close' },
      body: data.formData ? multipart(data.formData, url, type) : data.string,
    });
    const body = Buffer.from(await response.arrayBuffer());
    emit('didReceiveNetworkResponse', response.status, Object.fromEntries(response.headers), url);
    if (responseType === 'base64') emit('didReceiveNetworkData', body.toString('base64'));
    else if (!incrementalUpdates) emit('didReceiveNetworkData', body.toString());
    else emit('didReceiveNetworkIncrementalData', body.toString(), body.length, body.length);
    emit('didCompleteNetworkResponse', null, false);
  } catch (error) {
    emit('didCompleteNetworkResponse', error.message, false);
  }
  requests.delete(id);
}

function abortRequest(id) {
  requests.get(id)?.abort();
  requests.delete(id);
}

const mockNetworking = {
  ios: {
    sendRequest(request, onId) {
      onId(++lastId);
      void send(lastId, request);
    },
    abortRequest,
  },
  android: {
    sendRequest: (method, url, id, headers, data, responseType, incrementalUpdates) =>
      void send(id, {
        method,
        url,
        headers: Object.fromEntries(headers),
        data,
        responseType,
        incrementalUpdates,
      }),
    abortRequest,
  },
};

async function mockOpenStream(url, options) {
  if (!hasSignal) throw new Error('fetch failed');
  const stream = Symbol(url);
  streams.add(stream);
  const never = new Promise(() => undefined);
  const whileAlive = (step) => step.finally(() => streams.has(stream) || never);
  const response = await whileAlive(outside.fetch(url, options));
  const reader = response.body.getReader();
  return { ok: response.ok, body: { getReader: () => ({ read: () => whileAlive(reader.read()) }) } };
}

jest.mock('react-native/Libraries/Network/NativeNetworkingIOS', () => mockNetworking.ios);
jest.mock('react-native/Libraries/Network/NativeNetworkingAndroid', () => mockNetworking.android);
jest.mock('expo/fetch', () => ({ fetch: mockOpenStream }));

for (const name of ['XMLHttpRequest', 'FormData']) {
  Object.defineProperty(globalThis, name, {
    get: () => jest.requireActual(`react-native/Libraries/Network/${name}`).default,
  });
}

export const openRequests = () => requests.size;

/** A socket that the system has cut brings nothing more, not even its end. */
export const silenceStreams = () => streams.clear();

export function silenceAll() {
  silenceStreams();
  [...requests.keys()].forEach(abortRequest);
}

/** A suspended app is not `told`. */
export function setSignal(isConnected, { told = true } = {}) {
  hasSignal = isConnected;
  if (!isConnected) {
    silenceStreams();
    requests.forEach((request) => request.abort());
  }
  const [listener] = NetInfo.addEventListener.mock.lastCall;
  if (told)
    listener({ type: isConnected ? 'cellular' : 'none', isConnected, isInternetReachable: isConnected });
}

afterEach(() => {
  if (!hasSignal) setSignal(true);
  uploads.length = 0;
});
