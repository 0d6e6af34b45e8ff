import { useEffect, useState, type ReactElement } from 'react';
import { Circle } from 'react-native-svg';
import { loadReanimated } from './loadReanimated';
import { arcShape, type ArcProps } from './types';

const AFTER_LAUNCH_MS = 300;

/** Drawn still at first, and handed to Reanimated once the screen is up. */
export function Arc(props: ArcProps): ReactElement {
  const [motion, setMotion] = useState<ReturnType<typeof loadReanimated>>();
  useEffect(() => {
    const timer = setTimeout(() => setMotion(loadReanimated()), AFTER_LAUNCH_MS);
    return () => clearTimeout(timer);
  }, []);
  if (motion) return <motion.MovingArc {...props} />;
  const { length, circle } = arcShape(props);
  return <Circle {...circle} strokeDashoffset={length * (1 - props.progress)} />;
}
