import { File, Paths } from 'expo-file-system';
import { NativeModules, Platform } from 'react-native';
import { openFolder } from '@/lib/storage/folder';

const excludeFromBackupKey = jest.fn(async () => []);
NativeModules.ReactNativeBlobUtil = {
  getConstants: () => ({ DocumentDir: '/mock/document' }),
  excludeFromBackupKey,
  fetchBlob() {},
  fetchBlobForm() {},
  addListener() {},
  removeListeners() {},
};

test('an unsent photo stays where 0.1.0 kept it, in a folder that iOS is told not to back up', async () => {
  const photo = new File(Paths.document, 'photos', 'unsent.jpg');
  photo.create({ intermediates: true });

  await jest.requireActual('@/lib/storage/backups').keepOutOfBackups();

  expect(excludeFromBackupKey.mock.calls).toEqual(Platform.OS === 'ios' ? [['file:///mock/document']] : []);
  const { uri } = await openFolder('photos', 'durable').upload('unsent.jpg');
  expect(uri).toBe('file:///mock/document/photos/unsent.jpg');
});
