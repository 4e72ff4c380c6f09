import { SINGLETON_ID } from '@midfoot/shared';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { beginSession, endSession } from '@/api';
import { loadAccountData } from '@/sync';

export const SESSION = { token: 'token-1', userId: 'user-1', email: 'ada@example.com' };

const PROFILE = {
  id: SINGLETON_ID,
  displayName: 'Ada',
  level: 'intermediate',
  disciplines: [],
  goals: [],
  units: 'kg',
};

const SYNC_ROUTES = {
  'GET /records': () => ({ records: [], cursor: 0, head: 0, more: false }),
  'PUT /records': ({ records }) => ({ accepted: records.map(({ id }) => id), rejected: [] }),
};

/** Answers `fetch` from handlers named like "POST /analyses", which get the request's body. */
function answerRequests(routes) {
  global.fetch = jest.fn(async (url, { method, body }) => {
    const handler = routes[`${method} ${new URL(url).pathname}`];
    if (!handler) throw new TypeError('Network request failed');
    const answer = await handler(body && JSON.parse(body));
    return { status: 200, text: async () => JSON.stringify(answer) };
  });
}

async function storeAccount(records) {
  const { replica, writes } = await loadAccountData(SESSION.userId);
  const stored = Object.entries(records).flatMap(([recordType, list]) =>
    list.map((record) => ({ updatedAt: '2020-01-01T00:00:00.000Z', ...record, recordType })),
  );
  replica.receive(stored, { cursor: 0, caughtUp: true });
  await writes.flush();
  await beginSession(SESSION);
}

/** Starts the whole app on a phone that already holds `records`, by type. Timers are fake. */
export async function renderApp(initialUrl, { records = {}, routes = {}, signedIn = true } = {}) {
  answerRequests({ ...SYNC_ROUTES, ...routes });
  await AsyncStorage.clear();
  await (signedIn ? storeAccount({ profile: [PROFILE], ...records }) : endSession('signed-out'));
  renderRouter(`${__dirname}/../src/app`, { initialUrl });
  await act(() => jest.advanceTimersByTimeAsync(500));
  return screen;
}
