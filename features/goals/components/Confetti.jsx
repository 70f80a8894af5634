import { useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../../context/ThemeContext';
import { createRange } from '../../../utils/collections';

const PIECE_COUNT = 20;
const PIECE_TONES = ['violet', 'teal', 'amber', 'rose', 'blue'];
// Lets the form close first.
const DELAY_MS = 300;
const DURATION_MS = 1100;

const createTransform = (x, y, degrees) => [
  { translateX: x },
  { translateY: y },
  { rotate: `${degrees}deg` },
];

/** Each piece flies out from the centre at its own angle, to one of three distances, then falls. */
function createPieceStyle(index) {
  const angle = (2 * Math.PI * index) / PIECE_COUNT;
  const distance = 70 + (index % 3) * 40;
  const x = Math.round(Math.cos(angle) * distance);
  const y = Math.round(Math.sin(angle) * distance * 0.5);
  return {
    position: 'absolute',
    left: '50%',
    top: '45%',
    width: 7,
    height: index % 2 === 0 ? 13 : 7,
    borderRadius: 3,
    opacity: 0,
    animationName: {
      '0%': { opacity: 1, transform: createTransform(0, 0, 0) },
      '60%': { opacity: 1, transform: createTransform(x, y, index * 40) },
      '100%': { opacity: 0, transform: createTransform(x, y + 24, index * 50) },
    },
    animationDelay: DELAY_MS,
    animationDuration: DURATION_MS,
    animationTimingFunction: 'ease-out',
  };
}

const PIECE_STYLES = createRange(PIECE_COUNT).map(createPieceStyle);

/** Plays once over its parent when it mounts. */
export function Confetti() {
  const { colors } = useTheme();
  const isMotionReduced = useReducedMotion();
  const [isFinished, setIsFinished] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsFinished(true), DELAY_MS + DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  if (isFinished || isMotionReduced) return null;
  return (
    <View aria-hidden testID="confetti" className="pointer-events-none absolute inset-0">
      {PIECE_STYLES.map((style, index) => (
        <Animated.View
          key={index}
          style={{ ...style, backgroundColor: colors[PIECE_TONES[index % PIECE_TONES.length]] }}
        />
      ))}
    </View>
  );
}
