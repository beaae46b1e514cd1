import { POSES } from '../../src/components/break/poses';
import { ROUTINES } from '../../src/constants/routines';
import { BREAK_LENGTH, SECOND } from '../../src/constants/timing';
import { movements } from '../../src/i18n/routine';

const ROUTINE_SECONDS = BREAK_LENGTH / SECOND;

const sortedKeys = (object) => Object.keys(object).sort();

describe.each(Object.entries(ROUTINES))('the %s routine', (_, cues) => {
  const steps = cues.map(({ at, movement }, index) => ({
    ...movements[movement],
    at,
    seconds: (cues[index + 1]?.at ?? ROUTINE_SECONDS) - at,
  }));
  const lines = steps.flatMap(({ at, speech }) =>
    speech.map(({ offset, text }) => ({ at: at + offset, text })),
  );

  test('starts at zero, runs in order and leaves time for each movement', () => {
    expect(cues[0].at).toBe(0);
    expect(steps.filter(({ seconds }) => seconds < 10)).toEqual([]);
  });

  test('says each line while its movement is on the screen', () => {
    const strays = steps.flatMap(({ speech, seconds }) =>
      speech.filter(({ offset }) => offset < 0 || offset >= seconds),
    );
    expect(strays).toEqual([]);
  });

  test('starts a line within 20 seconds of any moment of joining', () => {
    const gaps = lines.map(({ at }, index) => (lines[index + 1]?.at ?? ROUTINE_SECONDS) - at);
    expect(Math.min(...gaps)).toBeGreaterThan(0);
    expect(Math.max(lines[0].at, ...gaps)).toBeLessThanOrEqual(20);
  });

  test.each(['neck', 'shoulders', 'hips', 'ankles'])('moves the %s', (area) => {
    expect(lines.map(({ text }) => text).join(' ')).toContain(area);
  });

  test('announces the end itself, since a silenced phone plays no chime', () => {
    expect(lines.at(-1).text).toMatch(/end of your break/);
  });
});

test('the seated routine never asks anyone to stand or walk', () => {
  const words = JSON.stringify(ROUTINES.seated.map(({ movement }) => movements[movement]));
  expect(words).not.toMatch(/\b(stand|walk)/i);
});

test('the routines use exactly the movements that have words and a pose', () => {
  const cues = Object.values(ROUTINES).flat();
  const used = [...new Set(cues.map(({ movement }) => movement))].sort();
  expect(sortedKeys(movements)).toEqual(used);
  expect(sortedKeys(POSES)).toEqual(used);
});

test.each(Object.entries(movements))('%s has speech, a short title and a hint', (_, movement) => {
  expect(movement.title).toMatch(/^.{1,20}$/);
  expect(movement.hint).toMatch(/^.{1,60}$/);
  expect(movement.speech).not.toHaveLength(0);
});
