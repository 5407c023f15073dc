import axios from 'axios';
import { buildSaveItem } from '../../dev/sync/buildItems';
import { createNodeTransport } from '../../dev/sync/nodeTransport';
import { createBearerConfig } from './testServer';

/** Raw requests to the sync routes. They resolve for every status. */
export function createSyncClient(serverUrl, { accessToken }) {
  const http = axios.create({
    baseURL: serverUrl,
    validateStatus: null,
    ...createBearerConfig(accessToken),
  });
  const push = (items, stamp = null) =>
    http.post('/sync/push', { deviceId: 'device', stamp, items });
  const pull = (params = { since: 0 }) => http.get('/sync/pull', { params });
  return {
    push,
    pull,
    pushNewPrompt: body => push([buildSaveItem({ text: { title: '', body } })]),
    async pullBodies() {
      const { records } = (await pull()).data;
      return records.flatMap(({ fields }) => fields?.body ?? []);
    },
  };
}

/** Opens the app's socket. `cursors` collects its `changed` events. */
export async function openChannel(serverUrl, session) {
  const transport = await createNodeTransport(serverUrl, session);
  const cursors = [];
  return new Promise((resolve, reject) => {
    const closed = transport.listen(
      {
        onConnect: () => resolve({ cursors, closed }),
        onChanged: cursor => cursors.push(cursor),
      },
      new AbortController().signal,
    );
    closed.catch(reject);
  });
}
