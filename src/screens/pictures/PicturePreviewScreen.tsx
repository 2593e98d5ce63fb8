import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { ItemActions } from '../../components/ItemActions';
import { MissingItemScreen } from '../../components/MissingItemScreen';
import { RemoteImage } from '../../components/RemoteImage';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { describeItem, StateBadge, stateSurfaces } from '../../components/StateBadge';
import { StepperRow } from '../../components/StepperRow';
import { useLibraryList } from '../../hooks/useLibraryList';
import { useItemState } from '../../hooks/useLiveItem';
import type { ScreenProps } from '../../hooks/useRouteNavigation';
import { commonStyles, spacing } from '../../theme/layout';
import type { StepDirection } from '../../types/projection';
import { findPicture } from '../../utils/pictureFolders';
import { createPictureRef } from '../../utils/projectedItem';
import { SwipeArea } from './SwipeArea';

export function PicturePreviewScreen({
  navigation,
  route,
}: ScreenProps<'PicturePreview'>): ReactElement {
  const { t } = useTranslation();
  const { pictureId } = route.params;
  const pictures = useLibraryList('pictures');
  const state = useItemState((item) => item.kind === 'picture' && item.refId === pictureId);
  const match = pictures.data && findPicture(pictures.data, pictureId);
  if (!match) return <MissingItemScreen title={t('pictures.title')} loadState={pictures} />;
  const { folder, index, picture } = match;

  function getPreviewHandler(direction: StepDirection): (() => void) | undefined {
    const neighbor = folder.pictures[index + direction];
    return neighbor && (() => navigation.setParams({ pictureId: neighbor.id }));
  }

  return (
    <ScreenFrame header={<ScreenHeader title={picture.fileName} subtitle={folder.name} />}>
      <ScrollView contentContainerStyle={[commonStyles.scrollContent, styles.content]}>
        <View style={styles.preview}>
          <SwipeArea onSwipe={(direction) => getPreviewHandler(direction)?.()}>
            <RemoteImage
              thumbUrl={picture.thumbUrl}
              contentFit="contain"
              hasPriority
              style={[commonStyles.panel, commonStyles.fill, stateSurfaces[state]]}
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
          </SwipeArea>
        </View>
        <StepperRow
          position={t('common.position', { position: index + 1, total: folder.pictures.length })}
          previousLabel={t('pictures.previous')}
          nextLabel={t('pictures.next')}
          onPrevious={getPreviewHandler(-1)}
          onNext={getPreviewHandler(1)}
        />
        <ItemActions item={createPictureRef(picture)} />
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  preview: { flex: 1, minHeight: 140 },
  overlay: { flex: 1, alignItems: 'flex-start', padding: spacing.md },
});
