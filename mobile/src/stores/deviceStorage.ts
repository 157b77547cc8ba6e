import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage } from 'zustand/middleware';

/** Options for zustand's `persist`. */
export const storedAs = <State>(name: string) => ({
  name: `splitstep.${name}`,
  storage: createJSONStorage<State>(() => AsyncStorage),
});
