import type { Request } from 'express';

// Browsers also claim to be those that they descend from, so the order matters.
const browsers = {
  Edge: /Edg/,
  'Samsung Internet': /SamsungBrowser/,
  Firefox: /Firefox|FxiOS/,
  Chrome: /Chrome|CriOS/,
  Safari: /Safari/,
};
const systems = {
  iPhone: /iPhone/,
  iPad: /iPad/,
  iOS: /CFNetwork/,
  Android: /Android|okhttp/,
  Windows: /Windows/,
  Mac: /Macintosh/,
  ChromeOS: /CrOS/,
  Linux: /Linux/,
};

/** For a device that gives no name of its own, such as "Chrome · Android". */
export function deviceNameOf({ headers }: Request) {
  const agent = headers['user-agent'] ?? '';
  const firstOf = (kinds: Record<string, RegExp>) =>
    Object.entries(kinds).find(([, sign]) => sign.test(agent))?.[0] ?? [];
  return [browsers, systems].flatMap(firstOf).join(' · ') || null;
}
