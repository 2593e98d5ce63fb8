import { Dimensions } from 'react-native';

export function setWindowSize(width: number, height: number) {
  const window = { width, height, scale: 3, fontScale: 1 };
  Dimensions.set({ window, screen: window });
}
