import { StyleSheet } from 'react-native';
import { colors } from './colors';

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 } as const;

export const radii = { badge: 8, control: 12, panel: 14, pill: 999 } as const;

export const sizes = {
  touchTarget: 48,
  row: 64,
  readableWidth: 720,
  tallWindowHeight: 760,
  narrowWindowWidth: 360,
  landscapePhoneHeight: 480,
  drawerWidth: 344,
  /** From this window width, the schedule stays open beside the content. */
  permanentDrawerWindowWidth: 900,
} as const;

export const commonStyles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  buttonRow: { flexDirection: 'row', gap: spacing.sm },
  rowButton: { flex: 1, paddingHorizontal: spacing.sm },
  readableColumn: { width: '100%', maxWidth: sizes.readableWidth, alignSelf: 'center' },
  centered: { alignItems: 'center', justifyContent: 'center' },
  centeredText: { textAlign: 'center' },
  panel: {
    backgroundColor: colors.panelBackground,
    borderColor: colors.panelOutline,
    borderRadius: radii.panel,
    borderWidth: 1,
  },
  /** Fixed controls between the header and a list. */
  toolbar: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md, gap: spacing.md },
  listContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  scrollContent: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg, gap: spacing.md },
  /** With `gridCell`, gives the same outer margin as `listContent`. */
  gridContent: { paddingHorizontal: spacing.md, paddingBottom: spacing.lg },
  gridHeading: { paddingHorizontal: spacing.xs },
  liveDot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.projectionIndicator },
  gridCell: { flex: 1, padding: spacing.xs },
});
