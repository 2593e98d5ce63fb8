import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ImageTile } from '../../components/ImageTile';
import { useScrollTarget } from '../../hooks/useScrollTarget';
import { colors } from '../../theme/colors';
import { radii, spacing } from '../../theme/layout';
import type { Picture } from '../../types/media';
import type { RouteParams } from '../../types/navigation';

const CELL_SIZE = 76;

interface FilmstripProps {
  pictures: Picture[];
  selectedIndex: number;
  params: RouteParams['PicturePreview'];
  onSelect: (picture: Picture) => void;
}

/** The folder's pictures in a row. A tap previews one; it does not project it. */
export function Filmstrip({
  pictures,
  selectedIndex,
  params,
  onSelect,
}: FilmstripProps): ReactElement {
  const { listProps } = useScrollTarget<Picture>(selectedIndex, params);
  return (
    <View style={styles.strip}>
      <FlashList
        {...listProps}
        horizontal
        showsHorizontalScrollIndicator={false}
        data={pictures}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <View style={[styles.cell, index === selectedIndex && styles.selectedCell]}>
            <ImageTile
              thumbUrl={item.thumbUrl}
              imageId={item.id}
              label={item.fileName}
              state="idle"
              isSelected={index === selectedIndex}
              aspectRatio={1}
              contentFit="cover"
              onPress={() => onSelect(item)}
            />
          </View>
        )}
        contentContainerStyle={styles.content}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { height: CELL_SIZE, marginHorizontal: -spacing.lg },
  content: { paddingHorizontal: spacing.md },
  cell: {
    width: CELL_SIZE,
    padding: 2,
    borderWidth: 2,
    borderRadius: radii.control + spacing.xs,
    borderColor: colors.screenBackground,
  },
  selectedCell: { borderColor: colors.primaryForeground },
});
