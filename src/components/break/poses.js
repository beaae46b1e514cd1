// Poses are SVG paths on a square grid. `faint` is a far limb, or where a limb moves to.
// An arrow is a cubic curve: start, two control points and tip, as a flat list of coordinates.
export const GRID = 120;

const WHOLE_BODY = { headRadius: 8.5, torsoWidth: 11, limbWidth: 7 };

const FLOOR = 'M4 115H116';
const DESK = `${FLOOR} M74 63H116 M80 63V115 M110 63V115 M80 73H110`;
const CHAIR = `${FLOOR} M29 58L32 86H63 M35 86L32 115 M56 86L58 115`;

const seated = { ...WHOLE_BODY, furniture: CHAIR, head: [44, 29], torso: 'M43 46V79' };
const PLANTED_LEG = 'M44 81H70L71 110H79';
const TUCKED_LEG = 'M44 81H68L67 110H75';
const HAND_ON_SEAT = 'M44 45L55 63L57 81';

const walk = {
  ...WHOLE_BODY,
  furniture: FLOOR,
  head: [59, 17],
  torso: 'M57 34L55 61',
  limbs: 'M56 32L42 47L38 62 M57 60L68 86L76 110L84 106',
  faint: 'M58 35L66 51L79 58 M54 63L48 87L32 104L38 110',
  arrows: [[82, 34, 90, 34, 96, 34, 104, 34]],
};

const march = {
  ...seated,
  limbs: 'M44 81L69 71L74 96H82 M44 46L58 57L69 46',
  faint: `${TUCKED_LEG} M42 46L25 53L20 68`,
  arrows: [
    [94, 88, 94, 82, 94, 76, 94, 68],
    [106, 76, 106, 82, 106, 88, 106, 96],
  ],
};

// A close-up shows no legs, so the standing and seated routines can share it.
const closeUp = {
  headRadius: 15,
  torsoWidth: 18,
  limbWidth: 9,
  head: [60, 38],
  faceOffset: 0,
  torso: 'M54 67H66L64 105H56Z',
  limbs: 'M32 106L35 74Q36 62.5 47 62.5H73Q84 62.5 85 74L88 106',
};

const withMirror = (arrow) => [arrow, arrow.map((value, at) => (at % 2 ? value : GRID - value))];

export const POSES = {
  standTall: {
    ...WHOLE_BODY,
    furniture: FLOOR,
    head: [60, 14],
    torso: 'M58 32H62V60H58Z',
    limbs: 'M42 64L46 37Q47 29 55 29H65Q73 29 74 37L78 64 M56 60L53 110H49 M64 60L67 110H71',
    arrows: [[92, 38, 92, 30, 92, 24, 92, 14]],
  },
  sitTall: {
    ...seated,
    limbs: `${PLANTED_LEG} M44 45L53 63L67 73`,
    arrows: [[72, 46, 72, 40, 72, 32, 72, 22]],
  },
  walk,
  lastWalk: walk,
  march,
  lastMarch: march,
  neckTurns: { ...closeUp, faceOffset: -5, arrows: withMirror([81, 41, 89, 41, 96, 39, 102, 35]) },
  shoulderRolls: { ...closeUp, arrows: withMirror([84, 53, 92, 26, 132, 58, 97, 69]) },
  shouldersBack: {
    ...closeUp,
    limbs: 'M32 90L36 72Q38 62.5 47 62.5H73Q82 62.5 84 72L88 90',
    faint: 'M32 90L50 103 M88 90L70 103',
    arrows: withMirror([88, 53, 97, 57, 102, 66, 102, 80]),
  },
  legBack: {
    ...WHOLE_BODY,
    furniture: DESK,
    head: [62, 14],
    torso: 'M60 31L58 60',
    limbs: 'M61 30L70 49L85 58 M56 59L33 103L39 107',
    faint: 'M59 62L60 110H68',
    arrows: [[25, 102, 19, 99, 14, 94, 11, 86]],
  },
  kneeLifts: {
    ...seated,
    limbs: 'M44 81L68 64L78 88L86 87',
    faint: `${TUCKED_LEG} ${HAND_ON_SEAT}`,
    arrows: [[70, 54, 70, 48, 70, 40, 70, 32]],
  },
  heelRaises: {
    ...WHOLE_BODY,
    furniture: DESK,
    head: [57, 10],
    torso: 'M56 27V55',
    limbs: 'M57 26L67 46L83 58 M56 55L55 100L62 110H67',
    arrows: [[39, 109, 39, 100, 39, 94, 39, 87]],
  },
  pointAndFlex: {
    ...seated,
    limbs: `M44 81H68L92 83L94 73 ${HAND_ON_SEAT}`,
    faint: `${TUCKED_LEG} M92 83L104 84`,
    arrows: [
      [108, 65, 111, 68, 113, 71, 114, 77],
      [108, 65, 105, 62, 101, 60, 96, 60],
    ],
  },
  finish: {
    ...closeUp,
    arrows: [
      [110, 26, 98, 22, 98, 36, 82, 36],
      [82, 48, 94, 44, 96, 52, 111, 52],
    ],
  },
};
