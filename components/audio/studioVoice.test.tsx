import { grantPremium } from '@/dev/scenarios/simulation';
import { renderRound, restartApp, tapControls } from '@/test/helpers/renderApp';

const FREE_USER = { settings: { studioVoice: true } };
const PREMIUM_USER = { ...FREE_USER, prepare: grantPremium };
const RECORDED_WORD = { text: 'harbor', recordingFile: 'harbor.m4a' };

describe('studio voice', () => {
  it('prefetches each custom word once, and no built-in word', async () => {
    const { api } = await renderRound(['harbor', 'cat', 'timid'], PREMIUM_USER);

    expect(api.requestedWords.sort()).toEqual(['harbor', 'timid']);
  });

  it('plays the cached clip after a restart without another request', async () => {
    const services = await renderRound(['harbor'], PREMIUM_USER);
    services.playback.playedSources = [];

    await restartApp(services, '/round');

    expect(services.playback.playedSources.at(-1).kind).toBe('file');
    expect(services.api.requestedWords).toEqual(['harbor']);
  });

  it('makes no further request in a round after one failure', async () => {
    const { api } = await renderRound(['harbor', 'timid'], {
      ...PREMIUM_USER,
      prepare(store, services) {
        grantPremium(store, services);
        services.api.state = 'failing';
      },
    });

    await tapControls('Hear it again');

    expect(api.requestedWords).toHaveLength(1);
  });

  it('is never requested for a free user', async () => {
    const { api, playback } = await renderRound(['harbor'], FREE_USER);

    expect(api.requestedWords).toEqual([]);
    expect(playback.playedSources.at(-1).kind).toBe('deviceVoice');
  });
});

describe("a parent's recording", () => {
  it('takes priority over the studio voice', async () => {
    const { api, playback, recordingFiles } = await renderRound([RECORDED_WORD], {
      ...PREMIUM_USER,
      prepare(store, services) {
        grantPremium(store, services);
        services.recordingFiles.writeBase64('harbor.m4a', btoa('recording'));
      },
    });

    expect(playback.playedSources.at(-1)).toMatchObject({
      kind: 'file',
      uri: recordingFiles.findUri('harbor.m4a'),
    });
    expect(api.requestedWords).toEqual([]);
  });
});
