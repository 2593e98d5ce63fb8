import { reuseEqualItems } from '../reuseEqualItems';

const createItems = (...ids: string[]) => ids.map((id) => ({ id, lines: [`Line of ${id}`] }));

test('an equal list resolves to the known array', async () => {
  const knownItems = createItems('a', 'b');
  expect(await reuseEqualItems(knownItems, createItems('a', 'b'))).toBe(knownItems);
});

test('the fetched array keeps no second copy of an equal item', async () => {
  const [knownItems, fetchedItems] = [createItems('a'), createItems('a')];
  await reuseEqualItems(knownItems, fetchedItems);
  expect(fetchedItems[0]).toBe(knownItems[0]);
});

test('an item keeps its identity when an insertion shifts its index', async () => {
  const knownItems = createItems('b');
  expect((await reuseEqualItems(knownItems, createItems('a', 'b')))[1]).toBe(knownItems[0]);
});

test.each([
  ['an edited item', [...createItems('a'), { id: 'b', lines: ['Edited'] }]],
  ['another order', createItems('b', 'a')],
  ['a removed item', createItems('a')],
  ['a repeated id', [...createItems('a'), { id: 'a', lines: ['Other'] }]],
])('a list with %s has the fetched content', async (_, fetchedItems) => {
  const expectedItems = JSON.parse(JSON.stringify(fetchedItems));
  expect(await reuseEqualItems(createItems('a', 'b'), fetchedItems)).toEqual(expectedItems);
});
