import { MockDesktopServer } from '../../dev/desktop/MockDesktopServer';
import type { MockDesktopOptions, Protocol } from '../../dev/desktop/options';
import { createDesktopClient } from '../../src/services/desktop/createDesktopClient';
import { DEFAULT_TIMING } from '../../src/services/desktop/defaultTiming';
import type { DesktopClient, DesktopEvent } from '../../src/services/desktop/DesktopClient';
import type { TimingSettings } from '../../src/types/connection';
import { createBibleRef } from '../../src/utils/bibleRange';

export const PROTOCOLS: Protocol[] = ['revision', 'companion'];
/** For the timeout that a test is about. The others stay long, so that a busy machine passes. */
export const SHORT_TIMEOUT_MS = 400;

const cleanups: (() => unknown)[] = [];

afterEach(async () => {
  for (const cleanUp of cleanups.splice(0).reverse()) await cleanUp();
});

export async function waitUntil(assertCondition: () => unknown) {
  const deadline = Date.now() + 10_000;
  for (;;) {
    try {
      return await assertCondition();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await new Promise((resolve) => setTimeout(resolve, 5));
    }
  }
}

/** Resolves with the failure kind, or `succeeded`, so that a rejection is never unhandled. */
export function getOutcome(promise: Promise<unknown>) {
  return promise.then(
    () => 'succeeded',
    (error) => error.kind ?? error,
  );
}

export function createSignal() {
  return new AbortController().signal;
}

export async function startDesktop(options: MockDesktopOptions = {}) {
  const desktop = new MockDesktopServer(options);
  await desktop.start();
  cleanups.push(() => desktop.stop());
  return desktop;
}

export function getAddress(desktop: MockDesktopServer, protocol: Protocol, apiKey?: string) {
  return { host: desktop.getHost(), port: desktop.getPort(protocol), apiKey: apiKey ?? null };
}

/** A client with the events that it has emitted, and shortcuts that name items by title. */
class TestPhone {
  constructor(
    readonly desktop: MockDesktopServer,
    readonly client: DesktopClient,
    readonly events: DesktopEvent[],
  ) {}

  getStatuses = () =>
    this.events.flatMap((event) => (event.type === 'statusReceived' ? [event.status] : []));

  getStatus = () => this.getStatuses().at(-1);

  getLiveItem = () => this.getStatus()?.current;

  getApprovals = () =>
    this.events.filter((event) => event.type === 'approvalsChanged').at(-1)?.approvals ?? [];

  getCommands = () => this.desktop.getCommands();

  /** Polls, as the app does, until the live item matches. */
  waitForLiveItem = (expected: object | null) =>
    waitUntil(async () => {
      await this.client.refreshStatus();
      if (expected) expect(this.getLiveItem()).toMatchObject(expected);
      else expect(this.getLiveItem()).toBeNull();
    });

  findSong = async (title: string, songbook?: string) => {
    const [songs, songbooks] = await Promise.all([
      this.client.fetchSongs(),
      this.client.fetchSongbooks(),
    ]);
    const songbookId = songbooks.find(({ name }) => name === songbook)?.id;
    const song = songs.find(
      (other) => other.title === title && other.songbookId === (songbookId ?? other.songbookId),
    );
    return createRef('song', song.id, title, { sectionIndex: 0 });
  };

  findVerses = async (
    book: string,
    chapter: number,
    fromVerse: number,
    toVerse = fromVerse,
    translationIndex = 0,
  ) => {
    const { id: translationId, books } = (await this.client.fetchTranslations())[translationIndex];
    const bookName = books?.find(({ id }) => id === book)?.name ?? book;
    const bibleRange = { translationId, book, chapter, fromVerse, toVerse };
    return { ...createBibleRef(bookName, bibleRange), bibleRange };
  };

  findPicture = async (fileName: string) => {
    const picture = (await this.client.fetchPictures()).find(
      (other) => other.fileName === fileName,
    );
    return createRef('picture', picture.id, fileName);
  };

  findSlide = async (title: string, slideIndex = 0) => {
    const presentation = (await this.client.fetchPresentations()).find(
      (other) => other.title === title,
    );
    return createRef('presentation', presentation.id, title, { slideIndex });
  };

  project = (item, signal = createSignal()) => this.client.projectItem(item, signal);

  projectRow = async (position: number) =>
    this.client.projectScheduleItem(
      (await this.client.fetchSchedule()).items[position],
      createSignal(),
    );

  addToSchedule = async (item) =>
    this.client.addScheduleItem(item, (await this.client.fetchSchedule()).revision);
}

function createRef(kind, refId, title, position = {}) {
  return {
    kind,
    refId,
    title,
    sectionIndex: null,
    slideIndex: null,
    bibleRange: null,
    ...position,
  };
}

interface PhoneOptions {
  apiKey?: string;
  timing?: Partial<TimingSettings>;
}

/** The client has not polled yet. */
export async function createPhone(
  desktop: MockDesktopServer,
  protocol: Protocol,
  options: PhoneOptions = {},
) {
  const events: DesktopEvent[] = [];
  const client = await createDesktopClient({
    address: getAddress(desktop, protocol, options.apiKey),
    deviceId: 'test-phone',
    timing: { ...DEFAULT_TIMING, approvalNoticeDelayMs: 200, ...options.timing },
    onEvent: (event) => events.push(event),
  });
  cleanups.push(() => client.close());
  return new TestPhone(desktop, client, events);
}

/** Starts a desktop and connects a phone to it. */
export async function connect(protocol: Protocol, options: MockDesktopOptions & PhoneOptions = {}) {
  const phone = await createPhone(await startDesktop(options), protocol, options);
  await phone.client.refreshStatus();
  return phone;
}
