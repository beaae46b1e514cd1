/** The toggle on Break lasts for that break, and leaves the default alone. */
export const isMusicOn = ({ guide, settings }) => guide.music ?? settings.guidedMusic;

/** The movement at a moment of a routine, and the one after it if there is one. */
export function movementsAt(cues, elapsedSeconds) {
  const index = cues.findLastIndex(({ at }) => at <= elapsedSeconds);
  return { current: cues[index].movement, next: cues[index + 1]?.movement };
}

export const isGuideOn = ({ guide }) => guide.status !== 'off' && guide.status !== 'failed';
