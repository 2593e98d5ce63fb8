import type { ScheduleRowInput } from '../../fixtures/types';
import type { Library } from '../state/Library';

export interface RowChoice {
  group: string;
  label: string;
  input: ScheduleRowInput;
}

const OTHER_ROWS = [
  { type: 'label', title: 'Communion' },
  { type: 'media', title: 'Mission update' },
  { type: 'announcement', title: 'Children may go to their groups' },
  { type: 'website', title: 'Online giving' },
  { type: 'lower_third', title: 'Guest speaker' },
] as const;

/** What the root page can show or add to the schedule, apart from verses. */
export function listRowChoices({ songs, folders, decks }: Library): RowChoice[] {
  return [
    ...songs.map(({ id, number, title, songbook }): RowChoice => ({
      group: songbook,
      label: `${number} ${title}`.trim(),
      input: { type: 'song', song: { id } },
    })),
    ...folders.flatMap(({ name, path, pictures }) =>
      pictures.map(({ fileName }): RowChoice => ({
        group: name,
        label: fileName,
        input: { type: 'picture', folder: path, fileName },
      })),
    ),
    ...decks.map(({ title, filePath }): RowChoice => ({
      group: 'Presentations',
      label: title,
      input: { type: 'presentation', deck: filePath },
    })),
    ...OTHER_ROWS.map((input) => ({
      group: 'Other',
      label: `${input.title} (${input.type})`,
      input,
    })),
  ];
}
