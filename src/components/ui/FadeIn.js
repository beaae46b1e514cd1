import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';

const DURATION = 150;

export function FadeIn({ style, ...props }) {
  const [opacity] = useState(() => new Animated.Value(0));

  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(opacity, {
        toValue: 1,
        duration: isReduced ? 0 : DURATION,
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [opacity]);

  return <Animated.View style={[style, { opacity }]} {...props} />;
}
