import { DarkTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, type MD3Theme } from 'react-native-paper';
import { colors } from './colors';
import { typography } from './typography';

export const paperTheme: MD3Theme = {
  ...MD3DarkTheme,
  fonts: configureFonts({
    config: { fontFamily: typography.body.fontFamily, fontWeight: 'normal', letterSpacing: 0 },
  }),
  colors: {
    ...MD3DarkTheme.colors,
    primary: colors.primaryForeground,
    onPrimary: colors.inverseForeground,
    secondaryContainer: colors.inverseBackground,
    onSecondaryContainer: colors.inverseForeground,
    background: colors.screenBackground,
    surface: colors.panelBackground,
    surfaceVariant: colors.controlOutline,
    onSurface: colors.primaryForeground,
    onSurfaceVariant: colors.secondaryForeground,
    outline: colors.controlOutline,
    backdrop: colors.scrim,
    error: colors.projectionIndicator,
  },
};

export const navigatorTheme: typeof DarkTheme = {
  ...DarkTheme,
  colors: {
    primary: colors.primaryForeground,
    background: colors.screenBackground,
    card: colors.drawerBackground,
    text: colors.primaryForeground,
    border: colors.panelOutline,
    notification: colors.projectionIndicator,
  },
};
