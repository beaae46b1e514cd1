import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { GRID, POSES } from './poses';

const THIN_STROKE = 3;
const FAINT_OPACITY = 0.45;
const BARB_LENGTH = 6;
const BARB_SPREAD = Math.PI / 4.2;

function arrowPath([startX, startY, ...curve]) {
  const [controlX, controlY, tipX, tipY] = curve.slice(-4);
  const backwards = Math.atan2(controlY - tipY, controlX - tipX);
  const barbs = [backwards - BARB_SPREAD, backwards + BARB_SPREAD].map(
    (angle) =>
      `M${tipX} ${tipY}L${tipX + BARB_LENGTH * Math.cos(angle)} ${tipY + BARB_LENGTH * Math.sin(angle)}`,
  );
  return `M${startX} ${startY}C${curve.join(' ')}${barbs.join('')}`;
}

const disc = (x, y, r) => `M${x - r} ${y}a${r} ${r} 0 0 0 ${2 * r} 0a${r} ${r} 0 0 0 ${-2 * r} 0Z`;
const smile = (x, y) => `M${x - 4} ${y}q4 2.4 8 0q1.4 0 1 1.4q-5 4.4 -10 0q-0.4 -1.4 1 -1.4Z`;
const face = (x, y) => disc(x - 4.5, y - 2, 1.7) + disc(x + 4.5, y - 2, 1.7) + smile(x, y + 4);

// The face is cut out of the head, so it takes the colour of whatever is behind the figure.
function headPath({ head: [x, y], headRadius, faceOffset }) {
  return disc(x, y, headRadius) + (faceOffset === undefined ? '' : face(x + faceOffset, y));
}

/** A drawing of one movement. Screen readers skip it, since its title and hint say the same. */
export function MovementFigure({ movement, size, color, accentColor, furnitureColor }) {
  const pose = POSES[movement];
  const { furniture, faint, limbs, torso, arrows, torsoWidth, limbWidth } = pose;

  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox={`0 0 ${GRID} ${GRID}`}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {furniture && <Path d={furniture} stroke={furnitureColor} strokeWidth={THIN_STROKE} />}
          {faint && (
            <Path d={faint} stroke={color} strokeWidth={limbWidth} opacity={FAINT_OPACITY} />
          )}
          <Path d={torso} stroke={color} strokeWidth={torsoWidth} />
          <Path d={limbs} stroke={color} strokeWidth={limbWidth} />
          <Path d={headPath(pose)} fill={color} fillRule="evenodd" />
          <Path d={arrows.map(arrowPath).join('')} stroke={accentColor} strokeWidth={THIN_STROKE} />
        </G>
      </Svg>
    </View>
  );
}
