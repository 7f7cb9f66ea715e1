import { mergeLatestMessages } from './messages';

const buildPage = (sequences, fields) => ({
  items: sequences.map(sequence => ({ sequence, senderUid: 'maya', readBy: [], ...fields })),
  nextCursor: `before-${sequences.at(-1)}`,
});

test('earlier messages stay behind the latest page, with their cursor', () => {
  const merged = mergeLatestMessages(buildPage([5, 4, 3, 2]), buildPage([6, 5]));

  expect(merged).toEqual(buildPage([6, 5, 4, 3, 2]));
});

test('earlier messages are dropped if one is missing before the latest page', () => {
  const merged = mergeLatestMessages(buildPage([5, 4]), buildPage([8, 7]));

  expect(merged).toEqual(buildPage([8, 7]));
});

test('a reader of the latest page has read the earlier messages', () => {
  const merged = mergeLatestMessages(buildPage([2, 1]), buildPage([3, 2], { readBy: ['priya'] }));

  expect(merged.items.at(-1).readBy).toEqual(['priya']);
});

test('a sender is not a reader of their own earlier message', () => {
  const latest = buildPage([2], { senderUid: 'priya', readBy: ['maya'] });

  expect(mergeLatestMessages(buildPage([1]), latest).items.at(-1).readBy).toEqual([]);
});
