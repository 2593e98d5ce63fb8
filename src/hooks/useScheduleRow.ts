import { useTranslation } from 'react-i18next';
import type { ScheduleItem } from '../types/schedule';
import { findLiveScheduleItem, matchesLiveItem } from '../utils/scheduleCursor';
import { useProjectionStore, useScheduleStore, useStatusStore } from './stores';
import { useIsAvailable, useIsOnline } from './useConnection';
import { useLibraryList } from './useLibraryList';
import { useIsAwaitingApproval, type ItemState } from './useLiveItem';
import { usePresentation } from './usePresentation';
import { useSong, useSongSource } from './useSongs';

function useScheduleItemState(item: ScheduleItem): ItemState {
  const isOnline = useIsOnline();
  const isAwaitingApproval = useIsAwaitingApproval();
  const liveItem = useStatusStore(({ status }) =>
    isOnline && status?.current && matchesLiveItem(item, status.current) ? status.current : null,
  );
  // Not always the cursor row: an announcement moves the cursor, and the item under it stays live.
  const isLive = useScheduleStore(
    ({ schedule, cursorItemId }) =>
      liveItem !== null &&
      findLiveScheduleItem(schedule?.items ?? [], liveItem, cursorItemId)?.id === item.id,
  );
  const isPending = useProjectionStore(
    ({ pendingCommand }) =>
      pendingCommand?.type === 'projectScheduleItem' && pendingCommand.itemId === item.id,
  );
  if (isPending && isAwaitingApproval) return 'waiting';
  if (isLive) return 'live';
  return isPending ? 'pending' : 'idle';
}

function useScheduleItemDetail({ kind, refId, unsupportedType }: ScheduleItem): string {
  const { t } = useTranslation();
  const songSource = useSongSource(useSong(kind === 'song' ? refId : null));
  const pictures = useLibraryList('pictures').data;
  const presentation = usePresentation(kind === 'presentation' ? refId : null);

  switch (kind) {
    case 'song':
      return songSource || t('schedule.song');
    case 'bible':
      return t('bible.reading');
    case 'picture':
      if (pictures?.some(({ folderId }) => folderId === refId)) return t('pictures.folder');
      return pictures?.find(({ id }) => id === refId)?.folder || t('pictures.picture');
    case 'presentation': {
      const count = presentation?.slideCount;
      return count ? t('presentations.slideCount', { count }) : t('presentations.presentation');
    }
    case 'heading':
    case 'unsupported':
      return t(`schedule.unsupportedType.${unsupportedType ?? 'other'}`);
  }
}

interface ScheduleRow {
  state: ItemState;
  detail: string;
  /** Undefined when the row cannot be projected now. */
  projectRow: (() => void) | undefined;
}

export function useScheduleRow(item: ScheduleItem): ScheduleRow {
  const canProject = useIsAvailable('canProjectItem') && item.isProjectable;
  const projectScheduleItem = useProjectionStore((store) => store.projectScheduleItem);
  return {
    state: useScheduleItemState(item),
    detail: useScheduleItemDetail(item),
    projectRow: canProject ? () => void projectScheduleItem(item) : undefined,
  };
}
