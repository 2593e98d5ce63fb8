import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useItemStateById } from '../../hooks/useLiveItem';
import { useProjectItem } from '../../hooks/useProjectItem';
import { useRouteNavigation } from '../../hooks/useRouteNavigation';
import { colors } from '../../theme/colors';
import { commonStyles, radii, sizes, spacing } from '../../theme/layout';
import { maxFontScale } from '../../theme/typography';
import type { Song } from '../../types/song';
import type { LyricsMatch } from '../../utils/lyricsSearch';
import { createSongRef } from '../../utils/projectedItem';
import { ActionButton } from '../ActionButton';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { ListRow } from '../ListRow';
import { describeItem } from '../itemState';

interface SongRowProps {
  song: Song;
  songbookName: string;
  lyricsMatch?: LyricsMatch;
  hasProjectButton?: boolean;
}

function SongNumber({ number }: Pick<Song, 'number'>): ReactElement {
  return (
    <View style={[commonStyles.centered, styles.number]}>
      {number === null ? (
        <Icon name="music-note" color="songTint" />
      ) : (
        <AppText
          variant="label"
          color="songTint"
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontScale.bar}
        >
          {number}
        </AppText>
      )}
    </View>
  );
}

function ProjectSongButton({ song, lyricsMatch }: SongRowProps): ReactElement {
  const { t } = useTranslation();
  // A remembered line is the one that is being sung, so the song starts there.
  const projectSong = useProjectItem(createSongRef(song, lyricsMatch?.sectionIndex ?? 0));
  return (
    <ActionButton
      label={t('common.projectItem', { title: song.title })}
      icon="play"
      isLabelHidden
      onPress={projectSong}
    />
  );
}

export const SongRow = memo(function SongRow(props: SongRowProps): ReactElement {
  const { t } = useTranslation();
  const { song, songbookName, lyricsMatch, hasProjectButton } = props;
  const navigation = useRouteNavigation();
  const state = useItemStateById('song', song.id);

  function openSong(): void {
    Keyboard.dismiss();
    navigation.navigate('SongDetail', { songId: song.id, sectionIndex: lyricsMatch?.sectionIndex });
  }

  return (
    <ListRow
      accessibilityLabel={describeItem(
        t,
        [song.number, song.title, songbookName, lyricsMatch?.line],
        state,
      )}
      leading={<SongNumber number={song.number} />}
      title={song.title}
      detail={songbookName}
      excerpt={lyricsMatch?.line}
      state={state}
      action={hasProjectButton && <ProjectSongButton {...props} />}
      onPress={openSong}
    />
  );
});

const styles = StyleSheet.create({
  number: {
    minWidth: sizes.touchTarget,
    maxWidth: 96,
    height: 40,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.controlBackground,
  },
});
