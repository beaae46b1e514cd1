import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { words } from '../i18n/en';

const TRACKS = {
  standing: require('../../assets/audio/standing.m4a'),
  seated: require('../../assets/audio/seated.m4a'),
  music: require('../../assets/audio/music.m4a'),
};

// All three are needed: omitted fields reset, and lock-screen controls rule out mixing.
export const enableBackgroundPlayback = () =>
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  });

export function openTrack(name, { onProgress, onError }) {
  const player = createAudioPlayer(TRACKS[name]);
  let subscription;

  const loaded = new Promise((resolve) => {
    subscription = player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) return onError();
      if (status.isLoaded) resolve();
      onProgress?.({
        isPlaying: status.playing,
        seconds: status.currentTime,
        hasFinished: status.didJustFinish,
      });
    });
    if (player.isLoaded) resolve();
  });

  return {
    loaded,
    play: () => player.play(),
    pause: () => player.pause(),
    // Unless told otherwise, iOS may land any distance from the time asked for.
    seekTo: (seconds) => player.seekTo(seconds, 0, 0),

    // Without this, Android stops background audio after about three minutes.
    showOnLockScreen: () =>
      player.setActiveForLockScreen(
        true,
        { title: words.break.guided, artist: words.appName },
        // Hides the scrubber: the position belongs to the break.
        { isLiveStream: true },
      ),

    close() {
      subscription.remove();
      player.pause();
      player.clearLockScreenControls();
      player.remove();
      player.release();
    },
  };
}
