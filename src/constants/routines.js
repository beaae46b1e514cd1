// `at` is seconds into the break. The recordings follow these times: see docs/audio.md.
export const ROUTINES = {
  standing: [
    { at: 0, movement: 'standTall' },
    { at: 15, movement: 'walk' },
    { at: 85, movement: 'neckTurns' },
    { at: 125, movement: 'shoulderRolls' },
    { at: 148, movement: 'shouldersBack' },
    { at: 168, movement: 'legBack' },
    { at: 213, movement: 'heelRaises' },
    { at: 253, movement: 'lastWalk' },
    { at: 288, movement: 'finish' },
  ],
  seated: [
    { at: 0, movement: 'sitTall' },
    { at: 18, movement: 'march' },
    { at: 85, movement: 'neckTurns' },
    { at: 125, movement: 'shoulderRolls' },
    { at: 148, movement: 'shouldersBack' },
    { at: 168, movement: 'kneeLifts' },
    { at: 213, movement: 'pointAndFlex' },
    { at: 253, movement: 'lastMarch' },
    { at: 288, movement: 'finish' },
  ],
};
