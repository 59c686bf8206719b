import { PermissionStatus, useCameraPermissions } from 'expo-camera';
import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { useEffect, useState } from 'react';
import { AppState, Platform } from 'react-native';

export type CameraAccess = ReturnType<typeof useCameraAccess>;

export function useCameraAccess() {
  const [permission, request, check] = useCameraPermissions();
  const [asked, setAsked] = useState(false);

  // The user may be coming back from the settings.
  useEffect(() => {
    const changes = AppState.addEventListener('change', (state) => state === 'active' && check());
    return () => changes.remove();
  }, [check]);

  async function ask(question: typeof request) {
    const { granted } = await question();
    setAsked(true);
    return granted;
  }

  const askToScan = () => ask(request);

  /** The picker asks first, since a browser needs no camera of its own to hand it a photo. */
  async function askToPhotograph() {
    const { granted, status } = await check();
    if (status !== PermissionStatus.UNDETERMINED) return granted || askToScan();
    return (await ask(requestCameraPermissionsAsync)) || (await check()).granted;
  }

  // Android also says "denied" once an "Only this time" has run out, though it would ask again.
  const mayHaveLapsed = Platform.OS === 'android' && permission?.canAskAgain && !asked;
  const denied = permission?.status === PermissionStatus.DENIED && !mayHaveLapsed;

  return { denied, check, askToScan, askToPhotograph };
}
