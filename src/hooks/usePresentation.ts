import type { Presentation } from '../types/media';
import { useLibraryList } from './useLibraryList';

export function usePresentation(presentationId: string | null): Presentation | undefined {
  return useLibraryList('presentations').data?.find(({ id }) => id === presentationId);
}
