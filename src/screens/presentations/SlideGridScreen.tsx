import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { MissingItemScreen } from '../../components/MissingItemScreen';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useLibraryList } from '../../hooks/useLibraryList';
import { usePresentation } from '../../hooks/usePresentation';
import type { ScreenProps } from '../../hooks/useRouteNavigation';
import { useScrollTarget } from '../../hooks/useScrollTarget';
import { useColumnCount } from '../../hooks/useContentWidth';
import { commonStyles, spacing } from '../../theme/layout';
import type { Presentation, Slide } from '../../types/media';
import type { RouteParams } from '../../types/navigation';
import { FeaturedSlide } from './FeaturedSlide';
import { SlideTile } from './SlideTile';

const MIN_CELL_WIDTH = 136;

function SlideGrid({
  presentation,
  params,
}: {
  presentation: Presentation;
  params: RouteParams['Slides'];
}): ReactElement {
  const { listProps } = useScrollTarget<Slide>(params.slideIndex, params);
  return (
    <FlashList
      {...listProps}
      data={presentation.slides}
      numColumns={useColumnCount(MIN_CELL_WIDTH)}
      keyExtractor={({ index }) => String(index)}
      renderItem={({ item }) => (
        <View style={commonStyles.gridCell}>
          <SlideTile presentation={presentation} slideIndex={item.index} />
          <AppText variant="secondary" aria-hidden style={styles.number}>
            {item.index + 1}
          </AppText>
        </View>
      )}
      ListHeaderComponent={<FeaturedSlide presentation={presentation} />}
      contentContainerStyle={commonStyles.gridContent}
    />
  );
}

export function SlideGridScreen({ route: { params } }: ScreenProps<'Slides'>): ReactElement {
  const { t } = useTranslation();
  const presentations = useLibraryList('presentations');
  const presentation = usePresentation(params.presentationId);
  if (!presentation)
    return <MissingItemScreen title={t('presentations.title')} loadState={presentations} />;

  const { id, title, slides, slideCount, isPreparing } = presentation;
  const subtitle = isPreparing ? undefined : t('presentations.slideCount', { count: slideCount });
  return (
    <ScreenFrame header={<ScreenHeader title={title} subtitle={subtitle} />} isFullWidth>
      {isPreparing && (
        <EmptyState
          icon="timer-sand"
          title={t('presentations.preparing')}
          hint={t('presentations.preparingHint')}
        />
      )}
      {!isPreparing && slides.length === 0 && (
        <EmptyState icon="presentation" title={t('presentations.noSlides')} />
      )}
      {slides.length > 0 && <SlideGrid key={id} presentation={presentation} params={params} />}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({ number: { paddingTop: spacing.xs } });
