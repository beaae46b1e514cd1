// `offset` is seconds after the movement's cue. Changing `speech` needs a new recording: see
// docs/audio.md.
export const movements = {
  standTall: {
    title: 'Stand tall',
    hint: 'Stand up when you’re ready.',
    speech: [
      { offset: 1, text: "Time to move. Stand up when you're ready." },
      { offset: 7, text: 'Skip anything that hurts, and stop if you feel dizzy.' },
    ],
  },
  sitTall: {
    title: 'Sit tall',
    hint: 'Sit up straight, in a chair that will stay still.',
    speech: [
      { offset: 1, text: 'Time to move. Sit up straight, in a chair that will stay still.' },
      { offset: 9, text: 'Skip anything that hurts, and stop if you feel dizzy.' },
    ],
  },
  walk: {
    title: 'Easy walk',
    hint: 'Walk around the room, or on the spot.',
    speech: [
      { offset: 0, text: 'Start with an easy walk around the room.' },
      { offset: 16, text: 'Keep moving, and swing your arms gently.' },
      { offset: 32, text: 'Enjoy the walk, and look at something far away.' },
      { offset: 47, text: 'If it feels good, walk a little faster.' },
      { offset: 61, text: 'Walk more slowly now, and make your way back to your desk.' },
    ],
  },
  march: {
    title: 'Seated march',
    hint: 'Lift one foot, then the other, and swing your arms.',
    speech: [
      { offset: 0, text: 'Start by marching gently in your chair, one leg at a time.' },
      { offset: 15, text: 'Keep marching, and swing your arms gently.' },
      { offset: 30, text: 'Keep marching, and look at something far away.' },
      { offset: 44, text: 'If it feels good, march a little faster.' },
      { offset: 60, text: 'Slowly bring your feet to rest on the floor.' },
    ],
  },
  neckTurns: {
    title: 'Slow neck turns',
    hint: 'Look to one side, then the other. Keep your head level.',
    speech: [
      { offset: 0, text: 'Now for your neck. Slowly turn your head to the left.' },
      { offset: 9, text: 'Now turn your head to the right, and keep it level.' },
      { offset: 18, text: 'Turn your head to the left again, nice and slowly.' },
      { offset: 27, text: 'Now turn your head to the right again.' },
      { offset: 35, text: 'Bring your head back to the middle.' },
    ],
  },
  shoulderRolls: {
    title: 'Shoulder rolls',
    hint: 'Roll them in slow circles, back and then forward.',
    speech: [
      { offset: 0, text: 'Slowly circle your shoulders back and down, a few times.' },
      { offset: 12, text: 'Now do the same in the other direction.' },
    ],
  },
  shouldersBack: {
    title: 'Shoulders back',
    hint: 'Draw them back and down, hold, then let go.',
    speech: [
      { offset: 0, text: 'Gently pull your shoulders back and down, and stay there.' },
      { offset: 6, text: 'Now relax for a moment.' },
      { offset: 10, text: 'Again, gently pull your shoulders back and down.' },
      { offset: 17, text: 'And relax.' },
    ],
  },
  legBack: {
    title: 'Back leg lifts',
    hint: 'Hold the desk. Ease a straight leg back. Swap halfway.',
    speech: [
      {
        offset: 0,
        text: 'Now for your hips and legs. Put your hands on a desk that will not move.',
      },
      { offset: 7, text: 'Keep your left leg straight, and slowly raise it behind you.' },
      { offset: 14, text: 'Bring your leg back down, and repeat a few times.' },
      { offset: 26, text: 'Now change sides, and raise your right leg behind you.' },
      { offset: 35, text: 'Stand up straight, and remember to breathe.' },
    ],
  },
  kneeLifts: {
    title: 'Knee lifts',
    hint: 'Hold the chair. Lift and lower one knee. Swap halfway.',
    speech: [
      { offset: 0, text: 'Now for your hips and legs. Put your hands on the sides of your chair.' },
      { offset: 7, text: 'Slowly raise your right knee, as far as feels easy.' },
      { offset: 14, text: 'Bring your leg back down, and repeat a few times.' },
      { offset: 26, text: 'Now change sides, and raise the other knee.' },
      { offset: 35, text: 'Sit up straight, and remember to breathe.' },
    ],
  },
  heelRaises: {
    title: 'Heel and toe raises',
    hint: 'Hold the desk. Lift your heels, then your toes.',
    speech: [
      {
        offset: 0,
        text: 'Now for your ankles. With your hands on the desk, slowly raise your heels.',
      },
      { offset: 9, text: 'Come back down, and raise the front of your feet.' },
      { offset: 17, text: 'Keep going. Raise your heels, and then the front of your feet.' },
      { offset: 35, text: 'Now rest your feet on the floor.' },
    ],
  },
  pointAndFlex: {
    title: 'Point and flex',
    hint: 'Straighten a leg. Toes away, then back. Swap halfway.',
    speech: [
      { offset: 0, text: 'Now for your ankles. Stretch your left leg out in front of you.' },
      { offset: 7, text: 'Gently flex your ankle, up and down.' },
      { offset: 21, text: 'Now change sides, and stretch out your right leg.' },
      { offset: 27, text: 'Gently flex your ankle, up and down.' },
    ],
  },
  lastWalk: {
    title: 'One more walk',
    hint: 'Walk at your own pace, with your arms loose.',
    speech: [
      { offset: 0, text: 'To finish, take another walk around the room.' },
      { offset: 17, text: 'Enjoy the walk, and let your arms relax.' },
    ],
  },
  lastMarch: {
    title: 'One more march',
    hint: 'March in your chair, at your own pace.',
    speech: [
      { offset: 0, text: 'To finish, march in your chair again.' },
      { offset: 17, text: 'Keep marching, and let your arms relax.' },
    ],
  },
  finish: {
    title: 'One deep breath',
    hint: 'Be still. Breathe in, and slowly let it go.',
    speech: [
      { offset: 0, text: 'Come to a stop, and take a deep breath.' },
      { offset: 7, text: 'That is the end of your break. Well done.' },
    ],
  },
};
