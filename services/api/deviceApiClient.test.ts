import { once } from 'node:events';
import { createServer } from 'node:http';
import { text as readText } from 'node:stream/consumers';

import { createDeviceApiClient } from './deviceApiClient';

jest.mock('./types', () => ({ API_TIMEOUT_MS: 1000 }));

const MP3_BYTES = Uint8Array.of(0xff, 0xfb, 0x90, 0x00);

let server;
let client;
let requests;
let respond;

function createResponder(status, contentType, body) {
  return (response) => response.writeHead(status, { 'content-type': contentType }).end(body);
}

function streamWithoutEnd(response) {
  response.writeHead(200, { 'content-type': 'audio/mpeg' });
  const timer = setInterval(() => response.write(MP3_BYTES), 50);
  response.on('close', () => clearInterval(timer));
}

const FAILURES = [
  ['a 500', createResponder(500, 'application/json', '{"code":500}')],
  ['a Wi-Fi sign-in page', createResponder(200, 'text/html', '<h1>Sign in</h1>')],
  ["a proxy's 404 page", createResponder(404, 'text/html', '<h1>Not found</h1>')],
  ['an empty body', createResponder(200, 'audio/mpeg', '')],
  ['a dropped connection', (response) => response.destroy()],
  ['no response', () => {}],
  ['a response that never ends', streamWithoutEnd],
];

beforeEach(async () => {
  // axios sends requests through any proxy that the environment names.
  jest.replaceProperty(process, 'env', {});
  requests = [];
  server = createServer(async (request, response) => {
    requests.push({ method: request.method, url: request.url, body: await readText(request) });
    respond(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  client = createDeviceApiClient(`http://127.0.0.1:${server.address().port}`);
});

afterEach(() => {
  server.close();
  server.closeAllConnections();
  jest.restoreAllMocks();
});

describe('fetchDefinition', () => {
  beforeEach(() => {
    respond = createResponder(200, 'application/json', '{"word":"cat","definition":"a pet"}');
  });

  it('returns the definition', async () => {
    expect(await client.fetchDefinition('cat')).toEqual({ status: 'found', definition: 'a pet' });
  });

  it('sends only the word', async () => {
    await client.fetchDefinition('café');

    expect(requests).toEqual([{ method: 'GET', url: '/define?word=caf%C3%A9', body: '' }]);
  });

  it("returns notFound for the server's 404", async () => {
    respond = createResponder(404, 'application/json', '{"code":404}');

    expect(await client.fetchDefinition('zzyzx')).toEqual({ status: 'notFound' });
  });

  it.each(FAILURES)('returns unreachable for %s', async (_name, responder) => {
    respond = responder;

    expect(await client.fetchDefinition('cat')).toEqual({ status: 'unreachable' });
  });

  it('returns unreachable for a closed server', async () => {
    await once(server.close(), 'close');

    expect(await client.fetchDefinition('cat')).toEqual({ status: 'unreachable' });
  });
});

describe('fetchVoiceClip', () => {
  beforeEach(() => {
    respond = createResponder(200, 'audio/mpeg', MP3_BYTES);
  });

  it('returns the mp3', async () => {
    expect(await client.fetchVoiceClip('cat', 'otto')).toEqual({
      status: 'loaded',
      mp3: MP3_BYTES,
    });
  });

  it('sends only the word and the voice ID', async () => {
    await client.fetchVoiceClip('cat', 'otto');

    expect(requests).toEqual([
      { method: 'POST', url: '/voice', body: '{"text":"cat","voiceId":"otto"}' },
    ]);
  });

  it.each(FAILURES)('fails for %s', async (_name, responder) => {
    respond = responder;

    expect(await client.fetchVoiceClip('cat', 'otto')).toEqual({ status: 'failed' });
  });

  it('fails for a closed server', async () => {
    await once(server.close(), 'close');

    expect(await client.fetchVoiceClip('cat', 'otto')).toEqual({ status: 'failed' });
  });
});
