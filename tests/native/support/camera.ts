// The native side of expo-camera and expo-image-picker.
import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';
const granted = { granted: true, status: 'granted', canAskAgain: true, expires: 'never' };

/** Each test starts with a camera that is allowed, and whose user takes the photo at once. */
export const camera = { permission: jest.fn(), ask: jest.fn(), launch: jest.fn(), pendingResult: jest.fn() };

let mockJpeg;
const mockSave = (uri) => new File(uri).write(mockJpeg);

export function shoot() {
  const uri = 'file:///mock/cache/camera.jpg';
  mockSave(uri);
  return { canceled: false, assets: [{ uri, width: 4000, height: 3000 }] };
}

beforeEach(async () => {
  mockJpeg = new Uint8Array(await globalThis.outside.makePhoto());
  camera.permission.mockReset().mockResolvedValue(granted);
  camera.ask.mockReset().mockImplementation(camera.permission);
  camera.launch.mockReset().mockImplementation(async () => shoot());
  camera.pendingResult.mockReset().mockResolvedValue(null);
});

const permissions = {
  getCameraPermissionsAsync: () => camera.permission(),
  requestCameraPermissionsAsync: () => camera.ask(),
};

Object.assign(globalThis.expo.modules, {
  ExpoCamera: permissions,
  ExponentImagePicker: {
    ...permissions,
    launchCameraAsync: () => camera.launch(),
    ...(isAndroid && { getPendingResultAsync: () => camera.pendingResult() }),
  },
});

jest.mock('expo-image-manipulator', () => {
  const image = {
    resize() {},
    release() {},
    renderAsync: async () => image,
    async saveAsync() {
      const uri = 'file:///mock/cache/resized.jpg';
      mockSave(uri);
      return { uri };
    },
  };
  return { ImageManipulator: { manipulate: () => image }, SaveFormat: { JPEG: 'jpeg' } };
});

/** Holds a code before the open scanner. Android reports its text as `raw`, and its `displayValue` as `data`. */
export async function holdUp(text, displayValue = text) {
  const view = await waitFor(() =>
    screen.UNSAFE_root.find(({ type, props }) => typeof type === 'string' && props.barcodeScannerEnabled),
  );
  const nativeEvent = isAndroid ? { type: 'qr', data: displayValue, raw: text } : { type: 'qr', data: text };
  await act(async () => view.props.onBarcodeScanned({ nativeEvent }));
}
