import { addToHistory } from '../projectionHistory';

function createItem(kind, refId: string, sectionIndex: number | null = null) {
  return { kind, refId, sectionIndex, slideIndex: null, title: refId };
}

function createHistory(items) {
  return items.reduce(addToHistory, []);
}

test('an item that is shown again moves to the front with its new position', () => {
  const items = [
    createItem('song', 'a', 0),
    createItem('song', 'b', 0),
    createItem('song', 'a', 3),
  ];
  expect(createHistory(items)).toEqual([items[2], items[1]]);
});

test('the verses of one chapter leave one entry, at the last verse shown', () => {
  const items = ['kjv:43:3:16-18', 'kjv:43:3:19-19'].map((refId) => createItem('bible', refId));
  expect(createHistory(items)).toEqual([items[1]]);
});

test('another chapter, book or translation has an entry of its own', () => {
  const refIds = ['kjv:43:3:1-1', 'kjv:43:4:1-1', 'kjv:42:3:1-1', 'rst:43:3:1-1'];
  expect(createHistory(refIds.map((refId) => createItem('bible', refId)))).toHaveLength(4);
});

test('items of different kinds with the same id are kept apart', () => {
  expect(createHistory([createItem('song', '1'), createItem('picture', '1')])).toHaveLength(2);
});

test('only the newest 20 items are kept', () => {
  const items = Array.from({ length: 25 }, (_, index) => createItem('song', String(index)));
  expect(createHistory(items)).toEqual(items.slice(5).reverse());
});
