import { FlashList } from '@shopify/flash-list';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { GroupHeading } from '../../components/GroupHeading';
import { ImageTile } from '../../components/ImageTile';
import { useItemStateById } from '../../hooks/useLiveItem';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { useRouteNavigation } from '../../hooks/useRouteNavigation';
import { useColumnCount } from '../../hooks/useContentWidth';
import { commonStyles } from '../../theme/layout';
import type { Picture } from '../../types/media';
import type { PictureFolder } from '../../utils/pictureFolders';

const MIN_CELL_WIDTH = 104;

type GridEntry = PictureFolder | Picture;

function isFolder(entry: GridEntry): entry is PictureFolder {
  return 'pictures' in entry;
}

function PictureCell({ picture }: { picture: Picture }): ReactElement {
  const navigation = useRouteNavigation();
  return (
    <View style={commonStyles.gridCell}>
      <ImageTile
        thumbUrl={picture.thumbUrl}
        imageId={picture.id}
        label={picture.fileName}
        state={useItemStateById('picture', picture.id)}
        aspectRatio={1}
        contentFit="cover"
        onPress={() => navigation.navigate('PicturePreview', { pictureId: picture.id })}
      />
    </View>
  );
}

function renderEntry({ item }: { item: GridEntry }): ReactElement {
  if (!isFolder(item)) return <PictureCell picture={item} />;
  return (
    <View style={commonStyles.gridHeading}>
      <GroupHeading title={item.name} detail={String(item.pictures.length)} />
    </View>
  );
}

interface PictureGridProps {
  folders: PictureFolder[];
  onReload: () => Promise<void>;
}

export function PictureGrid({ folders, onReload }: PictureGridProps): ReactElement {
  const entries = useMemo(
    () => folders.flatMap((folder) => [folder, ...folder.pictures]),
    [folders],
  );
  const getEntryType = (entry: GridEntry): string => (isFolder(entry) ? 'folder' : 'picture');
  return (
    <FlashList
      data={entries}
      numColumns={useColumnCount(MIN_CELL_WIDTH)}
      keyExtractor={(entry) => `${getEntryType(entry)}:${entry.id}`}
      getItemType={getEntryType}
      overrideItemLayout={(layout, entry, _index, columnCount) => {
        layout.span = isFolder(entry) ? columnCount : 1;
      }}
      renderItem={renderEntry}
      contentContainerStyle={commonStyles.gridContent}
      {...useRefreshControl(onReload)}
    />
  );
}
