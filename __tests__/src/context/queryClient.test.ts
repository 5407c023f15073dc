import { QueryObserver } from '@tanstack/react-query';
import {
  createQueryClient,
  refetchLibraryQueries,
} from '../../../src/context/queryClient';

const flushPromises = () => new Promise(resolve => setTimeout(resolve));

/** Observes a query on the `prompts` topic. Each fetch stays pending until the test resolves it. */
function observeQuery() {
  const queryClient = createQueryClient();
  const resolvers = [];
  const observer = new QueryObserver(queryClient, {
    queryKey: ['count'],
    queryFn: () => new Promise(resolve => resolvers.push(resolve)),
    meta: { topics: ['prompts'] },
  });
  observer.subscribe(() => {});
  return { queryClient, observer, resolvers };
}

test('writes during a fetch cause one more fetch after it', async () => {
  const { queryClient, observer, resolvers } = observeQuery();

  refetchLibraryQueries(queryClient, ['prompts']);
  refetchLibraryQueries(queryClient, ['prompts']);
  resolvers[0]('stale');
  await flushPromises();
  resolvers[1]('fresh');
  await flushPromises();

  expect(observer.getCurrentResult().data).toBe('fresh');
  expect(resolvers).toHaveLength(2);
});

test('a write to another topic causes no fetch', async () => {
  const { queryClient, resolvers } = observeQuery();
  resolvers[0]('first');

  refetchLibraryQueries(queryClient, ['presets']);
  await flushPromises();

  expect(resolvers).toHaveLength(1);
});
