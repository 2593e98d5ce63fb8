import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { KindIcon } from '../../components/KindIcon';
import { TapTarget } from '../../components/TapTarget';
import { useSelectedTranslation } from '../../hooks/useBible';
import { useLibraryList } from '../../hooks/useLibraryList';
import { useRouteNavigation } from '../../hooks/useRouteNavigation';
import { useColumnCount } from '../../hooks/useContentWidth';
import { useIsWindowTall } from '../../hooks/useWindowSize';
import { commonStyles, spacing } from '../../theme/layout';
import type { ItemKind } from '../../types/projection';
import { getPictureFolders } from '../../utils/pictureFolders';

const MIN_TILE_WIDTH = 140;

interface LibraryTileProps {
  kind: ItemKind;
  title: string;
  summary: string | undefined;
  routeName: 'Songs' | 'BibleBooks' | 'Pictures' | 'Presentations';
}

function LibraryTile({ kind, title, summary, routeName }: LibraryTileProps): ReactElement {
  const navigation = useRouteNavigation();
  const { fontScale } = useWindowDimensions();
  const fittingCount = useColumnCount(MIN_TILE_WIDTH * fontScale);
  const isTall = useIsWindowTall();
  // Three columns would leave one tile alone in the second row.
  const flexBasis = fittingCount >= 5 ? '20%' : fittingCount >= 2 ? '40%' : '100%';
  return (
    <TapTarget
      accessibilityLabel={title}
      accessibilityHint={summary}
      onPress={() => navigation.navigate(routeName)}
      style={[commonStyles.panel, styles.tile, isTall && styles.tallTile, { flexBasis }]}
    >
      <KindIcon kind={kind} size={isTall ? 44 : 34} />
      <View>
        <AppText variant={isTall ? 'subtitle' : 'label'} numberOfLines={1} adjustsFontSizeToFit>
          {title}
        </AppText>
        {/* The space keeps the line's height, so the tile does not grow when its list loads. */}
        <AppText variant="secondary" numberOfLines={1}>
          {summary ?? ' '}
        </AppText>
      </View>
    </TapTarget>
  );
}

export function LibraryTiles(): ReactElement {
  const { t } = useTranslation();
  const songs = useLibraryList('songs').data;
  const pictures = useLibraryList('pictures').data;
  const presentations = useLibraryList('presentations').data;
  const translation = useSelectedTranslation();
  return (
    <View style={styles.tiles}>
      <LibraryTile
        kind="song"
        title={t('songs.title')}
        summary={songs && t('songs.count', { count: songs.length })}
        routeName="Songs"
      />
      <LibraryTile
        kind="bible"
        title={t('bible.title')}
        summary={translation?.name}
        routeName="BibleBooks"
      />
      <LibraryTile
        kind="picture"
        title={t('pictures.title')}
        summary={
          pictures && t('pictures.folderCount', { count: getPictureFolders(pictures).length })
        }
        routeName="Pictures"
      />
      <LibraryTile
        kind="presentation"
        title={t('presentations.title')}
        summary={presentations && t('presentations.count', { count: presentations.length })}
        routeName="Presentations"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: { flexGrow: 1, gap: 6, padding: 10 },
  tallTile: { gap: spacing.lg, padding: spacing.lg },
});
