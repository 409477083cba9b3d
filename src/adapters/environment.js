import {Platform} from 'react-native';

// Expo reads both variables on import. Without the first, it replaces the global
// fetch with one that needs a polyfill which only the Expo CLI injects.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.EXPO_OS = Platform.OS;
