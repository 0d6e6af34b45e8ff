export interface ArcProps {
  center: number;
  radius: number;
  width: number;
  color: string;
  /** From 0 to 1. */
  progress: number;
}

export const MOTION_MS = 240;

/** What a circle needs to be drawn as an arc. Its dash offset is `length * (1 - progress)`. */
export function arcShape({ center, radius, width, color }: ArcProps): {
  length: number;
  circle: Record<string, string | number>;
} {
  const length = 2 * Math.PI * radius;
  return {
    length,
    circle: {
      cx: center,
      cy: center,
      r: radius,
      fill: 'none',
      stroke: color,
      strokeWidth: width,
      strokeLinecap: 'round',
      strokeDasharray: `${length} ${length * 2}`,
      transform: `rotate(-90 ${center} ${center})`,
    },
  };
}
