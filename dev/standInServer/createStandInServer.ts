import { createServer, type Server } from 'node:http';

import { SEMANTIC_RESULT, TOPIC_FEED } from './fixtures';

const RESPONSE_BODIES = new Map<string, unknown>([
  ['topics', TOPIC_FEED],
  ['search/semantic', SEMANTIC_RESULT],
]);

/**
 * A stand-in for the content server. The first path segment commands its behaviour, so a client
 * selects one through its base URL: /ok, /timeout, /error (status 500), /html or /wrong-shape.
 */
export function createStandInServer(): Server {
  return createServer((request, response) => {
    const { pathname } = new URL(request.url ?? '', 'http://localhost');
    const [, behavior, ...routeSegments] = pathname.split('/');
    const route = routeSegments.join('/');
    const body = RESPONSE_BODIES.get(route);

    function sendResponse(status: number, contentType: string, text: string): void {
      response.writeHead(status, {
        'Content-Type': contentType,
        'Access-Control-Allow-Origin': '*',
        'Access-Control-Allow-Headers': '*',
      });
      response.end(text);
    }

    if (behavior === 'timeout') return;
    if (behavior === 'error') return sendResponse(500, 'text/plain', 'Internal Server Error');
    if (behavior === 'html') return sendResponse(200, 'text/html', '<h1>Captive portal</h1>');
    if (behavior === 'wrong-shape') return sendResponse(200, 'application/json', '{"items":1}');
    if (route === 'events') return sendResponse(204, 'text/plain', '');
    if (body === undefined) return sendResponse(404, 'text/plain', 'Not Found');
    sendResponse(200, 'application/json', JSON.stringify(body));
  });
}
