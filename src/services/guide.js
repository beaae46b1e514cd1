import { BREAK_LENGTH, SECOND } from '../constants/timing';
import { markGuided, runningBreak, timeLeft } from '../rules/breaks';
import { isMusicOn } from '../rules/guide';

const LOAD_TIMEOUT = 8 * SECOND;
const MAX_DRIFT_SECONDS = 1.5;

/**
 * Plays the guided routine in step with the running break, whatever screen is showing.
 * Its status is "off", "loading", "playing", "paused" or "failed".
 */
export function createGuide({ platform: { clock, loadAudio }, store, records }) {
  let playback = null;
  let breakId = null;

  const guide = () => store.getState().guide;
  const set = (fields) => store.dispatch({ type: 'guideChanged', guide: fields });
  const running = () => runningBreak(store.getState().activity.breaks, clock.now());
  const elapsedSeconds = () =>
    (BREAK_LENGTH - timeLeft(store.getState().activity.breaks.at(-1), clock.now())) / SECOND;

  function end(status) {
    const ended = playback;
    playback = null;
    ended?.cancelTimeout();
    ended?.voice?.close();
    ended?.music?.close();
    set({ status });
  }

  const failer = (attempt) => () => attempt === playback && end('failed');

  async function catchUp(attempt) {
    attempt.isSeeking = true;
    await Promise.all([attempt.voice, attempt.music].map((each) => each.seekTo(elapsedSeconds())));
    attempt.isSeeking = false;
  }

  // The lock screen's buttons reach only the voice, so the music has to copy it.
  async function mirrorMusic(attempt) {
    const shouldPlay = () => guide().status === 'playing' && isMusicOn(store.getState());
    if (!shouldPlay()) return attempt.music?.pause();
    await attempt.music.seekTo(elapsedSeconds());
    if (attempt === playback && shouldPlay()) attempt.music.play();
  }

  // These reports are native, and keep coming on a locked phone whose timers have stopped.
  async function followVoice(attempt, { isPlaying, seconds, hasFinished }) {
    if (attempt !== playback) return;
    if (hasFinished || !running()) return end('off');

    if (isPlaying !== (guide().status === 'playing')) {
      attempt.cancelTimeout();
      set({ status: isPlaying ? 'playing' : 'paused' });
      await mirrorMusic(attempt);
    }
    const isAdrift =
      attempt === playback && Math.abs(seconds - elapsedSeconds()) > MAX_DRIFT_SECONDS;
    if (isPlaying && isAdrift && !attempt.isSeeking) await catchUp(attempt);
  }

  async function begin(attempt) {
    const audio = await loadAudio();
    await audio.enableBackgroundPlayback();
    if (attempt !== playback) return;

    const onError = failer(attempt);
    const onProgress = (progress) => followVoice(attempt, progress).catch(onError);
    attempt.voice = audio.openTrack(guide().posture, { onProgress, onError });
    attempt.music = audio.openTrack('music', { onError });
    await Promise.all([attempt.voice.loaded, attempt.music.loaded]);
    if (attempt === playback) await catchUp(attempt);
    if (attempt !== playback) return;

    attempt.voice.showOnLockScreen();
    attempt.voice.play();
    await records
      .update('activity', (old) => ({ ...old, breaks: markGuided(old.breaks, clock.now()) }))
      .catch(() => store.dispatch({ type: 'saveFailed' }));
  }

  // The routine, and the choice of music, last for one break.
  store.subscribe(() => {
    const id = running()?.id ?? null;
    if (id === breakId) return;
    breakId = id;
    end('off');
    set({ music: null });
  });

  return {
    async start() {
      if (playback || !running()) return;
      const attempt = {};
      attempt.cancelTimeout = clock.setAlarm(clock.now() + LOAD_TIMEOUT, failer(attempt));
      playback = attempt;
      set({ status: 'loading', posture: store.getState().settings.posture });
      await begin(attempt).catch(failer(attempt));
    },

    stop: () => end('off'),
    resume: () => playback?.voice.play(),

    async setMusic(music) {
      set({ music });
      if (playback) await mirrorMusic(playback).catch(failer(playback));
    },
  };
}
