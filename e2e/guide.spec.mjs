import { tracksOf, watchAudio } from './support/audio.mjs';
import { expect, test } from './support/test.mjs';

test('the seated routine joins part-way, and obeys each control', async ({ phone }) => {
  const expectPlaying = (voice, music) =>
    expect
      .poll(() => tracksOf(phone))
      .toMatchObject({ seated: { isPlaying: voice }, music: { isPlaying: music } });

  await watchAudio(phone);
  await phone.openTab('Settings');
  await phone.press('Seated', 'radio');
  await phone.openTab('Home');
  await phone.press('Take a break now');
  await phone.advanceMinutes(1.5);
  await phone.press('Guided break', 'switch');
  await expectPlaying(true, true);
  expect((await tracksOf(phone)).seated.seconds).toBeGreaterThan(90);
  await expect(phone.control('heading', /neck/i)).toBeVisible();
  await phone.sees(/^Next: Shoulder/);

  await phone.press('Music', 'switch');
  await expectPlaying(true, false);
  await phone.press('Music', 'switch');
  await expectPlaying(true, true);

  // The lock screen's button reaches only the voice.
  await phone.page.evaluate(() => window.tracks.seated.pause());
  await expectPlaying(false, false);
  await phone.press('Resume');
  await phone.press('Back');
  await expectPlaying(true, true);

  await phone.press('Back to break');
  await phone.press('Cancel');
  await expectPlaying(false, false);
});

for (const [name, respond, waitMinutes] of [
  ['fails', (route) => route.fulfill({ body: 'not audio' }), 0],
  ['hangs', () => {}, 0.15],
]) {
  test(`a load that ${name} says so, and the countdown goes on`, async ({ phone }) => {
    await phone.page.route('**/*.m4a', respond);
    await phone.press('Take a break now');
    await phone.press('Guided break', 'switch');
    await phone.advanceMinutes(waitMinutes);
    await phone.sees('Guided audio unavailable');
    await phone.advanceMinutes(1.1);
    await expect(phone.control('timer')).toHaveText(/3:\d\d/);
  });
}
