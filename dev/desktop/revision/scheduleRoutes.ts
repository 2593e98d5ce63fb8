import type { z } from 'zod';
import { createJsonResponse, type DesktopResponse } from '../http/messages';
import type { Routes } from '../http/router';
import type { DesktopState } from '../state/DesktopState';
import { requireItem, type Library } from '../state/Library';
import { readPassage } from '../state/passages';
import {
  createBibleRow,
  createDeckRow,
  createPictureRow,
  createSongRow,
  type RowContent,
} from '../state/scheduleRows';
import { addSchema, removeSchema, reorderSchema } from './requestSchemas';
import { isListedRow, serializeSchedule } from './serializers';

function createItemRow(library: Library, item: z.infer<typeof addSchema>['item']): RowContent {
  switch (item.kind) {
    case 'song':
      return createSongRow(library.getSong({ id: item.refId }));
    case 'bible':
      return createBibleRow(readPassage(library.getPassageById(item.refId)));
    case 'picture': {
      const { folder, picture } = library.getPictureById(item.refId);
      return createPictureRow(folder, picture.fileName);
    }
    case 'presentation':
      return createDeckRow(library.getDeckById(item.refId));
  }
}

export function createScheduleRoutes(state: DesktopState): Routes {
  const { schedule, library } = state;

  /** `edit` may return an error response instead of changing the schedule. */
  function editSchedule(revision: number, edit: () => DesktopResponse | void): DesktopResponse {
    if (revision !== schedule.revision) {
      const error = `Stale revision=${revision}; expected ${schedule.revision}`;
      return createJsonResponse({ error }, 409);
    }
    return edit() ?? createJsonResponse(serializeSchedule(state));
  }

  function reorderRows(itemIds: string[]): DesktopResponse | void {
    const listedIds = schedule.rows.filter(isListedRow).map((row) => row.id);
    if (itemIds.length !== listedIds.length || listedIds.some((id) => !itemIds.includes(id))) {
      return createJsonResponse({ error: 'itemIds must hold every item id once' }, 400);
    }
    // Rows that this API does not list keep their indexes.
    const orderedRows = itemIds.map((id) => schedule.findRow(id));
    schedule.replaceRows(
      schedule.rows.map((row) => (isListedRow(row) && orderedRows.shift()) || row),
    );
  }

  return {
    'GET /api/schedule': () => createJsonResponse(serializeSchedule(state)),
    'POST /api/schedule/items': ({ body }) => {
      const { revision, item } = addSchema.parse(body);
      return editSchedule(revision, () => {
        schedule.add({ ...createItemRow(library, item), title: item.title });
      });
    },
    'DELETE /api/schedule/items/:id': ({ query }, id) =>
      editSchedule(removeSchema.parse(query).revision, () => {
        schedule.remove(requireItem(schedule.findRow(id), 'schedule item', id).id);
      }),
    'PUT /api/schedule/order': ({ body }) => {
      const { revision, itemIds } = reorderSchema.parse(body);
      return editSchedule(revision, () => reorderRows(itemIds));
    },
  };
}
