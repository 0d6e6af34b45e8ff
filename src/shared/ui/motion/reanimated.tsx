import { useEffect, type ReactElement, type ReactNode } from 'react';
import Animated, {
  FadeInDown,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle } from 'react-native-svg';
import { arcShape, MOTION_MS, type ArcProps } from './types';

// Reanimated follows the device's reduced-motion setting by itself.
const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function MovingArc(props: ArcProps): ReactElement {
  const { length, circle } = arcShape(props);
  const shown = useSharedValue(props.progress);
  useEffect(
    () => shown.set(withTiming(props.progress, { duration: MOTION_MS })),
    [shown, props.progress],
  );
  const animatedProps = useAnimatedProps(() => ({ strokeDashoffset: length * (1 - shown.get()) }));
  return <AnimatedCircle {...circle} animatedProps={animatedProps} />;
}

export function RisingView({ children }: { children: ReactNode }): ReactElement {
  return <Animated.View entering={FadeInDown.duration(MOTION_MS)}>{children}</Animated.View>;
}
