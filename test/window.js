import { Dimensions } from 'react-native';

const PHONE = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** Sets the window to a regular phone's, with `overrides` such as `{fontScale: 2}`. */
export const setWindow = overrides => Dimensions.set({ window: { ...PHONE, ...overrides } });
