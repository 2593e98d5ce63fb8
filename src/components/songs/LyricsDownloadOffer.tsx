import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useLyricsStore } from '../../hooks/stores';
import { useIsOnline } from '../../hooks/useConnection';
import { useLibraryList } from '../../hooks/useLibraryList';
import { getSongSections } from '../../store/lyricsStore';
import { commonStyles, spacing } from '../../theme/layout';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { ProgressPanel } from '../ProgressPanel';

/** Shown with search results while the phone lacks the lyrics of some songs. */
export function LyricsDownloadOffer({ query }: { query: string }): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const songs = useLibraryList('songs').data;
  const { sectionsBySongId, download, downloadLyrics, cancelDownload } = useLyricsStore(
    (store) => store,
  );
  const missingSongs = useMemo(
    () => songs?.filter((song) => !getSongSections(song, sectionsBySongId)) ?? [],
    [songs, sectionsBySongId],
  );

  if (download) {
    const { completedCount, totalCount } = download;
    return (
      <View style={styles.container}>
        <ProgressPanel
          title={t('songs.downloadingLyrics')}
          detail={t('common.position', { position: completedCount, total: totalCount })}
          fraction={completedCount / totalCount}
          onCancel={cancelDownload}
        />
      </View>
    );
  }
  const hasWords = /\p{L}/u.test(query);
  if (missingSongs.length === 0 || !hasWords) return null;
  return (
    <View style={[commonStyles.panel, styles.container, styles.offer]}>
      <AppText variant="secondary">
        {t('songs.missingLyrics', { count: missingSongs.length })}
      </AppText>
      <ActionButton
        label={t('songs.downloadLyrics')}
        icon="tray-arrow-down"
        onPress={isOnline ? () => void downloadLyrics(missingSongs) : undefined}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', maxWidth: 420, alignSelf: 'center', marginTop: spacing.lg },
  offer: { gap: spacing.md, padding: spacing.md },
});
