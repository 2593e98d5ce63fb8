import { readText } from '../responseBody';

function createChunkedResponse(getNextChunk) {
  const read = async () => {
    const value = getNextChunk();
    return { done: value === undefined, value };
  };
  return { status: 200, headers: new Headers(), body: { getReader: () => ({ read }) } };
}

test('decodes a character that is split between chunks', async () => {
  const chunks = [...Buffer.from('Всё')].map((byte) => Uint8Array.of(byte));
  expect(await readText(createChunkedResponse(() => chunks.shift()))).toEqual({
    status: 200,
    text: 'Всё',
  });
});

test('refuses an endless body without a declared length at 64 MB', async () => {
  const megabyte = new Uint8Array(1024 * 1024);
  const getNextChunk = jest.fn(() => megabyte);
  await expect(readText(createChunkedResponse(getNextChunk))).rejects.toMatchObject({
    kind: 'responseTooLarge',
  });
  expect(getNextChunk).toHaveBeenCalledTimes(65);
});
