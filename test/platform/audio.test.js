import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { enableBackgroundPlayback, openTrack } from '../../src/platform/audio';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const PLAYER_CALLS = [
  ...['play', 'pause', 'seekTo', 'remove', 'release'],
  ...['setActiveForLockScreen', 'clearLockScreenControls'],
];

function open() {
  const calls = [];
  const handlers = { onProgress: jest.fn(), onError: jest.fn() };
  const addListener = jest.fn(() => ({ remove: () => calls.push(['unsubscribe']) }));
  const recorders = PLAYER_CALLS.map((name) => [name, (...args) => calls.push([name, ...args])]);
  createAudioPlayer.mockReturnValue({ addListener, ...Object.fromEntries(recorders) });

  const track = openTrack('standing', handlers);
  const [event, report] = addListener.mock.lastCall;
  return { track, calls, event, report, ...handlers };
}

test('plays in the background and in silent mode, without mixing', async () => {
  await enableBackgroundPlayback();
  expect(setAudioModeAsync.mock.calls).toEqual([
    [{ playsInSilentMode: true, shouldPlayInBackground: true, interruptionMode: 'doNotMix' }],
  ]);
});

test('seeks exactly, takes the lock screen, and gives everything back on closing', () => {
  const { track, calls } = open();
  track.seekTo(120);
  track.showOnLockScreen();
  track.play();
  track.close();
  expect(calls).toEqual([
    ['seekTo', 120, 0, 0],
    [
      'setActiveForLockScreen',
      true,
      { title: 'Guided break', artist: 'Legroom' },
      { isLiveStream: true },
    ],
    ...['play', 'unsubscribe', 'pause', 'clearLockScreenControls', 'remove', 'release'].map(
      (name) => [name],
    ),
  ]);
});

test('passes on loading, progress and failure', async () => {
  const { track, event, report, onProgress, onError } = open();
  expect(event).toBe('playbackStatusUpdate');
  report({ isLoaded: true, playing: true, currentTime: 3, didJustFinish: false, error: null });
  await track.loaded;
  report({ error: 'Source error' });
  expect(onProgress.mock.calls).toEqual([[{ isPlaying: true, seconds: 3, hasFinished: false }]]);
  expect(onError).toHaveBeenCalledTimes(1);
});
