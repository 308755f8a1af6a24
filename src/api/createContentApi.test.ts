import { once } from 'node:events';
import { json } from 'node:stream/consumers';

import { createStandInServer } from '@dev/standInServer/createStandInServer';
import { SEMANTIC_RESULT, TOPIC_FEED } from '@dev/standInServer/fixtures';

import { createContentApi } from './createContentApi';

const EVENT = { installId: '00000000-0000-4000-8000-000000000001', name: 'app_opened' };
const REQUESTS = [
  ['fetchTopics', api => api.fetchTopics(null), TOPIC_FEED],
  ['searchByMeaning', api => searchByMeaning(api, 'Trost'), SEMANTIC_RESULT.references],
  ['sendEvent', api => api.sendEvent(EVENT), undefined],
];

const server = createStandInServer();

function createApi(behavior) {
  return createContentApi(`http://127.0.0.1:${server.address().port}/${behavior}`);
}

function searchByMeaning(api, query) {
  return api.searchByMeaning(query, new AbortController().signal);
}

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));

afterAll(() => {
  server.closeAllConnections();
  server.close();
});

describe.each(REQUESTS)('%s', (_name, sendRequest, expectedResult) => {
  it('resolves with the result', async () => {
    expect(await sendRequest(createApi('ok'))).toEqual(expectedResult);
  });

  it('rejects on status 500', async () => {
    await expect(sendRequest(createApi('error'))).rejects.toThrow('status code 500');
  });

  it.each(['html', 'wrong-shape'])(
    'rejects on status 200 with a body of the kind %s',
    async behavior => {
      await expect(sendRequest(createApi(behavior))).rejects.toThrow(
        /Invalid input|status code 200/,
      );
    },
  );
});

it('ends every request after 5 seconds without a response', async () => {
  const results = await Promise.allSettled(
    REQUESTS.map(([, sendRequest]) => sendRequest(createApi('timeout'))),
  );

  expect(results.map(result => result.reason?.message)).toEqual(
    Array(3).fill('timeout of 5000ms exceeded'),
  );
});

it('cancels a search through its signal', async () => {
  const controller = new AbortController();
  server.once('request', () => controller.abort());

  const search = createApi('timeout').searchByMeaning('Trost', controller.signal);

  await expect(search).rejects.toMatchObject({ code: 'ERR_CANCELED' });
});

describe('what the server receives', () => {
  it.each([
    [null, '/ok/topics'],
    ['2026-W53', '/ok/topics?since=2026-W53'],
  ])('is for the week %s the path %s', async (sinceWeek, expectedUrl) => {
    const [[request]] = await Promise.all([
      once(server, 'request'),
      createApi('ok/').fetchTopics(sinceWeek),
    ]);

    expect(request.url).toBe(expectedUrl);
  });

  it('is for a search only the query, without an install ID', async () => {
    const [[request]] = await Promise.all([
      once(server, 'request'),
      searchByMeaning(createApi('ok'), 'Güte&Trost'),
    ]);

    expect(request.url).toBe('/ok/search/semantic?q=G%C3%BCte%26Trost');
    expect(Object.keys(request.headers).sort()).toEqual([
      'accept',
      'accept-encoding',
      'connection',
      'host',
      'user-agent',
    ]);
  });

  it('is for an event only its name and the install ID', async () => {
    let body;
    server.once('request', request => (body = json(request)));

    await createApi('ok').sendEvent(EVENT);

    expect(await body).toEqual({ events: [EVENT] });
  });
});

it.each([
  ['/covers/a.png', 'https://api.example/v1/covers/a.png'],
  ['https://images.example/a.png', 'https://images.example/a.png'],
])('resolves the image URL %s', (imageUrl, expectedUrl) => {
  expect(createContentApi('https://api.example/v1/').resolveImageUrl(imageUrl)).toBe(expectedUrl);
});

describe('subscribeToTopicChanges', () => {
  let socket, listener, unsubscribe;

  beforeEach(() => {
    socket = { close: jest.fn() };
    globalThis.WebSocket = jest.fn(() => socket);
    listener = jest.fn();
    unsubscribe = createContentApi('https://api.example/').subscribeToTopicChanges(listener);
  });

  it('connects with the matching WebSocket scheme', () => {
    expect(WebSocket).toHaveBeenCalledWith('wss://api.example/topics/updates');
  });

  it.each(['onopen', 'onmessage'])('calls the listener from %s', handlerName => {
    socket[handlerName]();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  it('closes the socket on unsubscribing', () => {
    unsubscribe();

    expect(socket.close).toHaveBeenCalledTimes(1);
  });

  it('closes a socket that opens after unsubscribing', () => {
    unsubscribe();

    socket.onopen();

    expect(socket.close).toHaveBeenCalledTimes(2);
    expect(listener).not.toHaveBeenCalled();
  });
});
