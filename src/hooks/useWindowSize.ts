import { useWindowDimensions } from 'react-native';
import { sizes } from '../theme/layout';
import { maxFontScale } from '../theme/typography';

/** False on small phones and in landscape, where screens use their compact layout. */
export function useIsWindowTall(): boolean {
  return useWindowDimensions().height >= sizes.tallWindowHeight;
}

/** True on small phones, and on others with large text. */
export function useIsWindowNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, maxFontScale.bar) < sizes.narrowWindowWidth;
}

/** The widest 16:9 image that leaves room for the controls under it in a low window. */
export function useLargeImageMaxWidth(): number {
  const { height } = useWindowDimensions();
  return height * (height < sizes.landscapePhoneHeight ? 0.55 : 0.7);
}
