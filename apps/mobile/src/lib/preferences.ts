import type { Language } from '@keystand/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  theme: 'system' | 'light' | 'dark';
  language: 'system' | Language;
  textSize: 'normal' | 'large' | 'largest';
  reducedMotion: boolean;
}

/** True also when the stored ones could not be read, which leaves the defaults. */
export const usePreferencesLoaded = create(() => false);

/** How this phone shows the app. It belongs to the phone, so it outlives signing out. */
export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({ theme: 'system', language: 'system', textSize: 'normal', reducedMotion: false }),
    {
      name: 'keystand.preferences',
      storage: createJSONStorage(() => AsyncStorage),
      onRehydrateStorage: () => () => usePreferencesLoaded.setState(true),
    },
  ),
);
