/** Keeps hold of the audio elements that expo-audio makes, which are never in the document. */
export const watchAudio = ({ page }) =>
  page.evaluate(() => {
    window.tracks = {};
    window.Audio = class extends Audio {
      constructor(source) {
        super(source);
        window.tracks[source.match(/(\w+)\.[^/]*$/)[1]] = this;
      }
    };
  });

export const tracksOf = ({ page }) =>
  page.evaluate(() =>
    Object.fromEntries(
      Object.entries(window.tracks).map(([name, { paused, currentTime }]) => [
        name,
        { isPlaying: !paused, seconds: currentTime },
      ]),
    ),
  );
