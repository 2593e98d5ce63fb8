import { z } from 'zod/v3';

import { hasSameItems } from '../../utils/hasSameItems';
import { yieldToEventLoop } from '../../utils/yieldToEventLoop';
import {
  type Manifest,
  readManifest,
  readPageText,
  removeUnreferencedRows,
  writeManifest,
  writePageText,
} from './cacheRows';
import { readStoredJson } from './readStoredJson';
import { createTaskQueue } from './taskQueue';

const PAGE_ITEM_COUNT = 250;

export interface CachedList<Item> {
  items: Item[];
  fetchedAt: string;
}

/** The stored copy of one list. Its operations run one at a time, in call order. */
export class ListCache<Item> {
  private readonly enqueueTask = createTaskQueue();
  /** The pages last read or written. A page with the same item objects is not serialized again. */
  private snapshot: { manifest: Manifest; pages: Item[][] } | null = null;

  constructor(
    private readonly listName: string,
    private readonly itemSchema: z.ZodType<Item>,
  ) {}

  readList(desktopId: string): Promise<CachedList<Item> | null> {
    return this.enqueueTask(async () => {
      const manifest = await readManifest(this.listName);
      const pages = manifest?.desktopId === desktopId ? await this.readPages(manifest) : null;
      this.snapshot = manifest && pages && { manifest, pages };
      await this.reclaimRows(this.snapshot?.manifest ?? null);
      return manifest && pages && { items: pages.flat(), fetchedAt: manifest.fetchedAt };
    });
  }

  writeList(desktopId: string, items: readonly Item[]): Promise<boolean> {
    const fetchedAt = new Date().toISOString();
    const pages = Array.from({ length: Math.ceil(items.length / PAGE_ITEM_COUNT) }, (_, index) =>
      items.slice(index * PAGE_ITEM_COUNT, (index + 1) * PAGE_ITEM_COUNT),
    );
    return this.enqueueTask(async () => {
      try {
        await this.commitPages(desktopId, fetchedAt, pages);
        return true;
      } catch {
        return false;
      } finally {
        await this.reclaimRows(await readManifest(this.listName));
      }
    });
  }

  eraseList(): Promise<void> {
    return this.enqueueTask(() => {
      this.snapshot = null;
      return removeUnreferencedRows(this.listName, null);
    });
  }

  /** A failure only leaves unreferenced rows, which the next operation removes. */
  private reclaimRows(manifest: Manifest | null): Promise<void> {
    return removeUnreferencedRows(this.listName, manifest).catch(() => undefined);
  }

  private async readPages(manifest: Manifest): Promise<Item[][] | null> {
    const pageSchema = z.array(this.itemSchema);
    const pages: Item[][] = [];
    for (const rowIds of manifest.pages) {
      if (pages.length > 0) await yieldToEventLoop();
      const page = await readStoredJson(readPageText(this.listName, rowIds), pageSchema);
      if (page === null) return null;
      pages.push(page);
    }
    return pages;
  }

  private async commitPages(desktopId: string, fetchedAt: string, pages: Item[][]): Promise<void> {
    const stored = await readManifest(this.listName);
    // Frees the rows of an interrupted write, and of a list whose row ids this write may reuse.
    await removeUnreferencedRows(this.listName, stored);
    const isSnapshotCurrent =
      stored?.generation === this.snapshot?.manifest.generation &&
      stored?.fetchedAt === this.snapshot?.manifest.fetchedAt;
    const knownPages = isSnapshotCurrent ? this.snapshot?.pages : undefined;
    const generation = (stored?.generation ?? 0) + 1;
    const manifest: Manifest = { desktopId, fetchedAt, generation, pages: [] };

    for (const [index, page] of pages.entries()) {
      const storedRowIds = stored?.pages[index];
      if (storedRowIds && hasSameItems(page, knownPages?.[index] ?? [])) {
        manifest.pages.push(storedRowIds);
        continue;
      }
      if (index > 0) await yieldToEventLoop();
      const text = JSON.stringify(page);
      const isStored = storedRowIds && (await readPageText(this.listName, storedRowIds)) === text;
      manifest.pages.push(
        isStored
          ? storedRowIds
          : await writePageText(this.listName, `${generation}.${index}`, text),
      );
    }
    await writeManifest(this.listName, manifest);
    this.snapshot = { manifest, pages };
  }
}
