import { searchPresentations } from '../presentationSearch';

const TITLES = ['The Good Shepherd', 'The Lord’s Prayer', 'Oración de Año Nuevo'];

function searchTitles(query: string, titles = TITLES) {
  const presentations = titles.map((title) => ({
    id: title,
    title,
    slideCount: 0,
    slides: [],
    isPreparing: false,
  }));
  return searchPresentations(presentations, query).map(({ title }) => title);
}

test.each([
  ['  SHEP  good ', 'The Good Shepherd'],
  ["lord's prayer", 'The Lord’s Prayer'],
  ['lords', 'The Lord’s Prayer'],
  ['oracion ano', 'Oración de Año Nuevo'],
])('the query "%s" finds %s', (query, expectedTitle) => {
  expect(searchTitles(query)).toEqual([expectedTitle]);
});

test('a title must contain every word of the query', () => {
  expect(searchTitles('good prayer')).toEqual([]);
});

test.each(['', '  ', '.*'])('the query "%s" has no words and finds nothing', (query) => {
  expect(searchTitles(query)).toEqual([]);
});

test('only the first five matches are returned', () => {
  const titles = Array.from({ length: 8 }, (_, index) => `Sermon ${index}`);
  expect(searchTitles('sermon', titles)).toEqual(titles.slice(0, 5));
});
