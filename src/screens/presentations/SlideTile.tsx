import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImageTile } from '../../components/ImageTile';
import { useItemState } from '../../hooks/useLiveItem';
import { useProjectItem } from '../../hooks/useProjectItem';
import type { Presentation } from '../../types/media';
import { createSlideRef, isSamePosition } from '../../utils/projectedItem';

interface SlideTileProps {
  presentation: Presentation;
  slideIndex: number;
  /** The large slide above the grid. */
  isFeatured?: boolean;
}

export function SlideTile({ presentation, slideIndex, isFeatured }: SlideTileProps): ReactElement {
  const { t } = useTranslation();
  const slideRef = createSlideRef(presentation, slideIndex);
  const position = { position: slideIndex + 1, total: presentation.slideCount };
  return (
    <ImageTile
      thumbUrl={presentation.slides[slideIndex]?.thumbUrl}
      label={t(isFeatured ? 'presentations.largeSlide' : 'presentations.slide', position)}
      state={useItemState((item) => isSamePosition(item, slideRef))}
      aspectRatio={16 / 9}
      contentFit="contain"
      hasPriority={isFeatured}
      onPress={useProjectItem(slideRef)}
    />
  );
}
