import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useItemStateById } from '../hooks/useLiveItem';
import { useRouteNavigation } from '../hooks/useRouteNavigation';
import { useIsWindowNarrow } from '../hooks/useWindowSize';
import type { Presentation } from '../types/media';
import { ListRow } from './ListRow';
import { RemoteImage } from './RemoteImage';

export function PresentationRow({ presentation }: { presentation: Presentation }): ReactElement {
  const { t } = useTranslation();
  const { id, title, slides, slideCount, isPreparing } = presentation;
  const navigation = useRouteNavigation();
  const thumbnailSize = useIsWindowNarrow()
    ? { width: 80, height: 45 }
    : { width: 112, height: 63 };

  function openPresentation(): void {
    Keyboard.dismiss();
    navigation.navigate('Slides', { presentationId: id });
  }

  // The image lies over the row instead of inside it, because its retry button is a control too.
  return (
    <View style={styles.row}>
      <ListRow
        leading={<View style={[styles.thumbnailSpace, thumbnailSize]} />}
        title={title}
        detail={
          isPreparing
            ? t('presentations.preparing')
            : t('presentations.slideCount', { count: slideCount })
        }
        state={useItemStateById('presentation', id)}
        onPress={openPresentation}
      />
      <RemoteImage
        thumbUrl={slides[0]?.thumbUrl}
        contentFit="cover"
        style={[styles.thumbnail, thumbnailSize]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
  thumbnailSpace: { marginVertical: 4 },
  thumbnail: { position: 'absolute' },
});
