import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { IconButton } from '../../components/IconButton';
import { ItemActions } from '../../components/ItemActions';
import { MissingItemScreen } from '../../components/MissingItemScreen';
import { RemoteImage } from '../../components/RemoteImage';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { describeItem, stateSurfaces } from '../../components/itemState';
import { StateBadge } from '../../components/StateBadge';
import { useLibraryList } from '../../hooks/useLibraryList';
import { useItemStateById } from '../../hooks/useLiveItem';
import type { ScreenProps } from '../../hooks/useRouteNavigation';
import { useIsWindowTall, useLargeImageMaxWidth } from '../../hooks/useWindowSize';
import { commonStyles, spacing } from '../../theme/layout';
import type { Picture } from '../../types/media';
import type { StepDirection } from '../../types/projection';
import { findPicture } from '../../utils/pictureFolders';
import { createPictureRef } from '../../utils/projectedItem';
import { Filmstrip } from './Filmstrip';
import { SwipeArea } from './SwipeArea';

export function PicturePreviewScreen({
  navigation,
  route,
}: ScreenProps<'PicturePreview'>): ReactElement {
  const { t } = useTranslation();
  const { pictureId } = route.params;
  const pictures = useLibraryList('pictures');
  const state = useItemStateById('picture', pictureId);
  const hasFilmstrip = useIsWindowTall();
  const maxWidth = useLargeImageMaxWidth();
  const match = pictures.data && findPicture(pictures.data, pictureId);
  if (!match) return <MissingItemScreen title={t('pictures.title')} loadState={pictures} />;
  const { folder, index, picture } = match;

  function previewPicture({ id }: Picture): void {
    navigation.setParams({ pictureId: id });
  }

  function getPreviewHandler(direction: StepDirection): (() => void) | undefined {
    const neighbor = folder.pictures[index + direction];
    return neighbor && (() => previewPicture(neighbor));
  }

  const position = t('common.position', { position: index + 1, total: folder.pictures.length });
  return (
    <ScreenFrame header={<ScreenHeader title={picture.fileName} subtitle={folder.name} />}>
      <ScrollView contentContainerStyle={[commonStyles.scrollContent, styles.content]}>
        <SwipeArea onSwipe={(direction) => getPreviewHandler(direction)?.()}>
          {/* Yoga applies `aspectRatio` before `maxWidth`, so they are on separate views. */}
          <View style={[styles.imageColumn, { maxWidth }]}>
            <RemoteImage
              thumbUrl={picture.thumbUrl}
              imageId={picture.id}
              contentFit="contain"
              hasPriority
              style={[commonStyles.panel, styles.image, stateSurfaces[state]]}
            >
              <View
                accessible
                role="img"
                aria-label={describeItem(t, [picture.fileName], state)}
                style={styles.overlay}
              >
                <StateBadge state={state} />
              </View>
            </RemoteImage>
          </View>
          {/* Plain arrows, so that they are not mistaken for the strip's Previous and Next. */}
          <View style={[commonStyles.row, commonStyles.centered]}>
            <IconButton
              icon="arrow-left-thin"
              label={t('pictures.previous')}
              onPress={getPreviewHandler(-1)}
            />
            <AppText variant="secondary" style={styles.position}>
              {position}
            </AppText>
            <IconButton
              icon="arrow-right-thin"
              label={t('pictures.next')}
              onPress={getPreviewHandler(1)}
            />
          </View>
        </SwipeArea>
        {hasFilmstrip && (
          <Filmstrip
            pictures={folder.pictures}
            selectedIndex={index}
            params={route.params}
            onSelect={previewPicture}
          />
        )}
        <ItemActions item={createPictureRef(picture)} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  imageColumn: { width: '100%', alignSelf: 'center' },
  image: { aspectRatio: 16 / 9 },
  overlay: { flex: 1, alignItems: 'flex-start', padding: spacing.sm },
  position: { minWidth: 88, textAlign: 'center' },
});
