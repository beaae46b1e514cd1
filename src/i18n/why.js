export const why = {
  beforeChart: `
## Every 30 minutes: the lab ideal

In a laboratory trial, people sat for eight hours and broke it up with light walks. Every pattern of walks lowered their blood pressure. Five minutes every half hour brought the upper number down by 4.3 mmHg, and it was the only pattern that clearly lowered blood sugar.

## Every 60 minutes: easier to keep

In an everyday study, 11,484 adults set out to take five-minute walks for two weeks. Those who walked hourly reported about nine tenths of the half-hourly gain in fatigue and mood, and rated it easier to do. That is why Legroom starts at 60.
`,

  chart: {
    title: 'Benefit beside ease',
    benefit: 'Drop in fatigue',
    ease: 'Rated ease',
    cadence: (minutes) => `${minutes} min`,
    row: (minutes, benefit, ease) =>
      `Every ${minutes} minutes: fatigue dropped ${benefit}, ease rated ${ease}`,
    caption:
      'Self-reported scores from the everyday study, each on its own scale. Ease above 3 counts as workable.',
  },

  afterChart: `
## What the studies cannot say

- The trial had eleven middle-aged and older adults, for one day on each pattern.
- In the everyday study, people chose their own interval and rated themselves. Its summary names no control group.
- Hourly breaks keep most of the benefit for fatigue and mood. That is not so for blood sugar.
- Both studies tested walking, not stretching. The guided routine has not been clinically reviewed.
- The World Health Organization advises sitting less and counts light activity, but names no interval.

## Sources

This page rests on published summaries, not on the full papers.

- Duran AT and others. Medicine & Science in Sports & Exercise 2023;55(5):847–855.
- Diaz KM and others. “Evaluating movement breaks as a public health strategy to mitigate the harms of prolonged sitting”. British Journal of Sports Medicine 2026.
- World Health Organization, 2020 guidelines.
`,

  opensBrowser: 'Opens in your browser',
  links: [
    { title: 'The laboratory trial', url: 'https://doi.org/10.1249/MSS.0000000000003109' },
    { title: 'The WHO guidelines', url: 'https://doi.org/10.1136/bjsports-2020-102955' },
  ],
};
