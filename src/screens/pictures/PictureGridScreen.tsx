import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyListState, LoadPlaceholder } from '../../components/LoadPlaceholder';
import { ScreenFrame } from '../../components/ScreenFrame';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useVisitedList } from '../../hooks/useVisitedList';
import { useListSubtitle } from '../../hooks/useListSubtitle';
import { getPictureFolders } from '../../utils/pictureFolders';
import { PictureGrid } from './PictureGrid';

export function PictureGridScreen(): ReactElement {
  const { t } = useTranslation();
  const pictures = useVisitedList('pictures');
  const folders = pictures.data && getPictureFolders(pictures.data);
  const subtitle = useListSubtitle(
    'pictures',
    t('pictures.folderCount', { count: folders?.length ?? 0 }),
  );

  function renderContent(): ReactElement {
    if (!folders) return <LoadPlaceholder loadState={pictures} shape="grid" />;
    if (folders.length > 0) return <PictureGrid folders={folders} onReload={pictures.reload} />;
    return (
      <EmptyListState
        loadState={pictures}
        icon="image-multiple-outline"
        title={t('pictures.empty')}
        hint={t('pictures.emptyHint')}
      />
    );
  }

  return (
    <ScreenFrame
      header={<ScreenHeader title={t('pictures.title')} subtitle={subtitle} />}
      isFullWidth
    >
      {renderContent()}
    </ScreenFrame>
  );
}
