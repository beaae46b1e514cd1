import { MON, onboardedPhone } from '../support/phone';

/** Tracks that report as native players do: when told to play or pause, and when a test asks. */
function fakeAudio({ loaded = Promise.resolve() } = {}) {
  const tracks = {};
  function openTrack(name, { onProgress, onError }) {
    const track = { isPlaying: false, seconds: 0, isClosed: false, loaded, fail: onError };
    track.report = (fields) => onProgress?.({ ...Object.assign(track, fields) });
    const set = (fields) => Object.assign(track, fields).report();
    return (tracks[name] = Object.assign(track, {
      play: () => set({ isPlaying: true }),
      pause: () => set({ isPlaying: false }),
      seekTo: async (seconds) => void (track.seconds = seconds),
      showOnLockScreen: () => (track.isOnLockScreen = true),
      close: () => Object.assign(track, { isPlaying: false, isClosed: true }),
    }));
  }
  return { tracks, loadAudio: async () => ({ openTrack, enableBackgroundPlayback() {} }) };
}

async function guidedFrom(time, { settings, ...audioOptions } = {}) {
  const { tracks, loadAudio } = fakeAudio(audioOptions);
  const phone = await onboardedPhone({ loadAudio, settings });
  await phone.act('takeBreak');
  await phone.advanceTo(`${MON}T${time}`);
  const { guide } = phone.app();
  guide.start();
  await new Promise(setImmediate);
  return { phone, guide, tracks, status: () => phone.appState().guide.status };
}

test('started with 3:00 left, it joins at 2:00 and ends with the break on a locked phone', async () => {
  const { phone, tracks } = await guidedFrom('08:02');
  expect(tracks.standing).toMatchObject({ isPlaying: true, seconds: 120, isOnLockScreen: true });
  expect(tracks.music).toMatchObject({ isPlaying: true, seconds: 120 });
  expect(phone.breaks()[0].guidedPlayed).toBe(true);

  await phone.lock();
  await phone.advanceTo(`${MON}T08:05`);
  expect(tracks.standing.isPlaying).toBe(true);
  await tracks.standing.report({ seconds: 299.9 });
  expect([tracks.standing.isClosed, tracks.music.isClosed]).toEqual([true, true]);
});

test('it follows the settings for posture and music', async () => {
  const { tracks } = await guidedFrom('08:00', {
    settings: { posture: 'seated', guidedMusic: false },
  });
  expect([tracks.seated.isPlaying, tracks.music.isPlaying]).toEqual([true, false]);
});

test('the music toggle works mid-play, and lasts for that break only', async () => {
  const { phone, guide, tracks } = await guidedFrom('08:00');
  await guide.setMusic(false);
  expect([tracks.standing.isPlaying, tracks.music.isPlaying]).toEqual([true, false]);
  expect(phone.stored('settings').guidedMusic).toBe(true);

  await phone.act('cancelBreak');
  expect(tracks.standing.isClosed).toBe(true);
  expect(phone.appState().guide).toMatchObject({ status: 'off', music: null });
});

test('a pause from the lock screen pauses the music; playing again catches up', async () => {
  const { phone, tracks, status } = await guidedFrom('08:00');
  await tracks.standing.pause();
  expect([status(), tracks.music.isPlaying]).toEqual(['paused', false]);

  await phone.advanceTo(`${MON}T08:01`);
  await tracks.standing.play();
  expect(tracks.standing.seconds).toBe(60);
  expect(tracks.music).toMatchObject({ isPlaying: true, seconds: 60 });
});

test('a track that fails ends the routine, and not the break', async () => {
  const { phone, tracks, status } = await guidedFrom('08:00');
  tracks.music.fail();
  expect([status(), tracks.standing.isClosed]).toEqual(['failed', true]);
  expect(phone.breaks()[0].status).toBe('running');
});

test('a load that hangs fails, and plays nothing if it finishes after all', async () => {
  let finishLoading;
  const loaded = new Promise((resolve) => (finishLoading = resolve));
  const { phone, tracks, status } = await guidedFrom('08:00', { loaded });
  expect(status()).toBe('loading');

  await phone.advanceTo(`${MON}T08:00:08`);
  finishLoading();
  await new Promise(setImmediate);
  expect([status(), tracks.standing.isPlaying]).toEqual(['failed', false]);
});
