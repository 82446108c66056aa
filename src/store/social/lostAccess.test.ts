import { waitFor } from '@testing-library/react-native';

import { openTestAccount } from '@test/openTestAccount';
import { disconnectNetwork, mockServer } from '@test/server/mockServer';
import { createErrorResponse, defineRoute } from '@test/server/routing';
import { defineListRoute } from '@test/server/socialHandlers';
import { buildPost } from '@test/socialBuilders';

import { FEED_COPY_KEY, getGolferCopyKey, getPostCopyKey } from './copyKeys';
import { golferApi } from './golferQueries';
import { postApi } from './postQueries';
import { changeRelationship } from './relationshipActions';
import type { AppStore } from '../createStore';
import { readOfflineCopy, setOfflineCopy } from '../offlineCopies';

const post = buildPost();
const commentsKey = getPostCopyKey(post.id, 'comments');
const golferPostsKey = getGolferCopyKey(post.author.id, 'posts');
const allKeys = [FEED_COPY_KEY, commentsKey, golferPostsKey, 'leagues'];
let store: AppStore;

async function listStoredKeys() {
  const copies = await Promise.all(allKeys.map((key) => store.dispatch(readOfflineCopy(key))));
  return allKeys.filter((_key, index) => copies[index] !== undefined);
}

beforeEach(async () => {
  ({ store } = await openTestAccount());
  for (const key of allKeys)
    await store.dispatch(setOfflineCopy(key, { pages: [{ items: [post] }] }));
});

it("deletes the copies of a golfer's rounds after an unfollow", async () => {
  mockServer.use(defineRoute('delete', '/follows/:id', () => undefined));

  await store.dispatch(changeRelationship('unfollowUser', post.author));

  await waitFor(async () => expect(await listStoredKeys()).toEqual(['leagues']));
});

it('deletes every copy after a block', async () => {
  mockServer.use(defineRoute('put', '/blocks/:id', () => undefined));

  await store.dispatch(changeRelationship('blockUser', post.author));

  await waitFor(async () => expect(await listStoredKeys()).toEqual([]));
});

it('deletes the copies of a post and its author when the feed no longer lists it', async () => {
  mockServer.use(defineListRoute('/feed', []));

  await store.dispatch(postApi.endpoints.listFeedPages.initiate());

  await waitFor(async () => expect(await listStoredKeys()).toEqual([FEED_COPY_KEY, 'leagues']));
});

it("deletes the copy of a golfer's rounds when their profile answers 403", async () => {
  mockServer.use(
    defineRoute('get', '/users/:id/profile', () => createErrorResponse(403, 'hidden')),
  );

  await store.dispatch(golferApi.endpoints.getProfile.initiate({ id: post.author.id }));

  await waitFor(async () => expect(await listStoredKeys()).not.toContain(golferPostsKey));
});

it('keeps every copy when the server is unreachable', async () => {
  disconnectNetwork();

  await store.dispatch(postApi.endpoints.listFeedPages.initiate());
  await store.dispatch(postApi.endpoints.getPostSnapshot.initiate(post.id));

  expect(await listStoredKeys()).toEqual(allKeys);
});
