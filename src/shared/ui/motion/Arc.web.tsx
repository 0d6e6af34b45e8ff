import './motion.css';
import type { ReactElement } from 'react';
import { arcShape, type ArcProps } from './types';

export function Arc(props: ArcProps): ReactElement {
  const { length, circle } = arcShape(props);
  return <circle className="arc" {...circle} strokeDashoffset={length * (1 - props.progress)} />;
}
