import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { useEffect } from 'react';
import { AppState } from 'react-native';

export type CameraAccess = ReturnType<typeof useCameraAccess>;

export function useCameraAccess() {
  const [permission, request, check] = useCameraPermissions();

  // The user may be coming back from the settings.
  useEffect(() => {
    const changes = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => changes.remove();
  }, [check]);

  const askToScan = async () => (await request()).granted;

  /** The picker asks first, since a browser needs no camera of its own to hand it a photo. */
  async function askToPhotograph() {
    const { granted, status } = await check();
    if (status !== PermissionStatus.UNDETERMINED) return granted || askToScan();
    return (await requestCameraPermissionsAsync()).granted || (await check()).granted;
  }

  return { denied: permission?.status === PermissionStatus.DENIED, check, askToScan, askToPhotograph };
}
