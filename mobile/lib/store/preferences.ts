import type { Language } from '@pondok/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Preferences {
  /** Null follows the device. */
  language: Language | null;
  /** The class that a teacher had open last. */
  classGroup: string | null;
  /** The child that a guardian had open last. */
  childId: string | null;
}

export const usePreferences = create<Preferences>()(
  persist((): Preferences => ({ language: null, classGroup: null, childId: null }), {
    name: 'preferences',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);
