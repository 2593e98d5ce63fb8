import { useTranslation } from 'react-i18next';
import { useConnectionText, useIsOnline } from './useConnection';
import { useItemPosition } from './useItemPosition';
import { useLiveItem } from './useLiveItem';

interface ProjectionSummary {
  /** The live item's title, or why there is none. */
  title: string;
  detail: string;
  accessibilityLabel: string;
}

/** What the now-showing strip says. */
export function useProjectionSummary(): ProjectionSummary {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const connectionText = useConnectionText();
  const liveItem = useLiveItem();
  const position = useItemPosition(liveItem?.kind === 'unsupported' ? null : liveItem);
  if (!liveItem) {
    const title = isOnline ? t('projection.nothingOnScreen') : connectionText;
    return { title, detail: '', accessibilityLabel: title };
  }
  const description =
    liveItem.kind === 'unsupported'
      ? t(`schedule.unsupportedType.${liveItem.unsupportedType}`)
      : position;
  const parts = [liveItem.title, description].filter(Boolean);
  const [title = '', detail = ''] = parts;
  return {
    title,
    detail,
    accessibilityLabel: t('projection.nowShowing', { title: parts.join(', ') }),
  };
}
