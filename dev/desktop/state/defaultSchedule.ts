import { SERVICE_ORDER } from '../../fixtures/serviceOrder';
import { MissingItemError, type Library } from './Library';
import { createDeckRow, createPictureRow, createRow, type RowContent } from './scheduleRows';

export function createDefaultSchedule(library: Library): RowContent[] {
  const serviceRows = SERVICE_ORDER.flatMap((input) => {
    try {
      return [createRow(library, input)];
    } catch (error) {
      if (error instanceof MissingItemError) return [];
      throw error;
    }
  });
  const scheduledPaths = serviceRows.map(({ fields }) => fields.filePath ?? fields.folderPath);
  return [
    ...serviceRows,
    ...library.decks.filter((deck) => !scheduledPaths.includes(deck.filePath)).map(createDeckRow),
    ...library.folders
      .filter((folder) => !scheduledPaths.includes(folder.path))
      .map((folder) => createPictureRow(folder, folder.pictures[0]?.fileName)),
  ];
}
