import { File } from 'expo-file-system';

const mockPhoto = { uri: 'file:///mock/cache/camera.jpg', width: 4000, height: 3000 };
let mockJpeg;
const mockSave = (uri) => new File(uri).write(mockJpeg);
const mockGranted = { granted: true, status: 'granted' };
const mockPermissions = [mockGranted, async () => mockGranted, async () => mockGranted];

jest.mock('expo-camera', () => ({
  ...jest.requireActual('expo-camera'),
  useCameraPermissions: () => mockPermissions,
}));

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  async launchCameraAsync() {
    mockSave(mockPhoto.uri);
    return { canceled: false, assets: [mockPhoto] };
  },
}));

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

/** Sets what the system camera hands back next. */
export const aimCameraAt = (jpeg) => void (mockJpeg = new Uint8Array(jpeg));
