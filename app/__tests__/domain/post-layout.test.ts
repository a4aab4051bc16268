import { createPostLayout } from '../../src/domain/post-layout';

/** A null category is a removed item. */
function createPost(categories, itemCount = categories.length) {
  return { itemCount, items: categories.map(category => ({ fileItem: category && { category } })) };
}

it.each([
  [1, [1]],
  [2, [2]],
  [3, [1, 2]],
  [4, [2, 2]],
  [12, [2, 3]],
])('lays %i photos out in rows of %j', (photoCount, expectedRowLengths) => {
  const { mosaicRows } = createPostLayout(createPost(Array(photoCount).fill('photo')));

  expect(mosaicRows.map(row => row.length)).toEqual(expectedRowLengths);
});

it('separates videos, documents and removed items', () => {
  expect(createPostLayout(createPost(['document', null, 'video']))).toEqual({
    mosaicRows: [[{ category: 'video' }]],
    listedFiles: [{ category: 'document' }],
    hasRemovedItems: true,
    hiddenItemCount: 0,
  });
});

it('counts the items that the feed does not include as hidden', () => {
  expect(createPostLayout(createPost(Array(12).fill('photo'), 500)).hiddenItemCount).toBe(495);
});
