// The native side of expo-print, expo-sharing, expo-document-picker and React Native's Share.
import { randomUUID } from 'node:crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';

/** What the system was handed in this test. */
export const handed = { printed: [], pdfs: [], files: [], links: [] };

/** Each settles when the user is done with that dialog: at once, unless a test says otherwise. */
export const dialogs = { print: jest.fn(), share: jest.fn(), pick: jest.fn() };

beforeEach(() => {
  for (const list of Object.values(handed)) list.length = 0;
  for (const dialog of Object.values(dialogs)) dialog.mockReset();
});

/** Keeps the next such dialog open, and gives the function that closes it. */
export function keepOpen(dialog) {
  let close;
  dialog.mockReturnValueOnce(new Promise((resolve) => (close = resolve)));
  return close;
}

export const codedError = (code) => Object.assign(new Error(code), { code });

function refusingASecond(code, open) {
  let isOpen = false;
  return async (...values) => {
    if (isOpen) throw codedError(code);
    isOpen = true;
    return open(...values).finally(() => (isOpen = false));
  };
}

function inCache(folder, extension, content) {
  const file = new File(Paths.cache, folder, `${randomUUID()}.${extension}`);
  file.create({ intermediates: true });
  file.write(content);
  return file;
}

/** Every file in the phone's cache that holds this text. */
export const cachedWith = (text, directory = Paths.cache) =>
  directory.list().flatMap((entry) => {
    if (entry instanceof Directory) return cachedWith(text, entry);
    return Buffer.from(entry.bytesSync()).includes(text) ? [entry.uri] : [];
  });

async function share(uri, { mimeType }) {
  const name = decodeURIComponent(uri.split('/').at(-1));
  handed.files.push({ name, mimeType, bytes: Buffer.from(new File(uri).bytesSync()) });
  await dialogs.share();
}

async function pick({ copyToCacheDirectory }) {
  const picked = await dialogs.pick();
  if (!picked) return { canceled: true, assets: null };
  const { name, content } = picked;
  const copy = copyToCacheDirectory && inCache('DocumentPicker', name.split('.').at(-1), content);
  // An Android provider may know neither the type nor the size.
  const details = isAndroid
    ? { mimeType: null, size: null }
    : { mimeType: 'application/octet-stream', size: Buffer.byteLength(content) };
  return { canceled: false, assets: [{ uri: copy.uri, name, lastModified: 0, ...details }] };
}

Object.assign(globalThis.expo.modules, {
  ExpoPrint: {
    async print(options) {
      handed.printed.push(options);
      await dialogs.print();
    },
    async printToFileAsync(options) {
      handed.pdfs.push(options);
      return { uri: inCache('Print', 'pdf', `%PDF ${options.html}`).uri, numberOfPages: 1 };
    },
  },
  ExpoSharing: { shareAsync: isAndroid ? refusingASecond('ERR_SHARING_IN_PROGRESS', share) : share },
  ExpoDocumentPicker: { getDocumentAsync: refusingASecond('ERR_PICKING_IN_PROGRESS', pick) },
});

const mockShareLink = async (link) => void handed.links.push(link);

jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  share: ({ message }) => mockShareLink(message),
}));
jest.mock('react-native/Libraries/ActionSheetIOS/NativeActionSheetManager', () => ({
  showShareActionSheetWithOptions: ({ url }, _onError, onClosed) =>
    mockShareLink(url).then(() => onClosed(true)),
}));
