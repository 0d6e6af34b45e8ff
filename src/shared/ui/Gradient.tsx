import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { usePalette } from '@/shared/theme/usePalette';

/** Fills its parent, behind the parent's other children. */
export function Gradient({ kind = 'header' }: { kind?: 'header' | 'mint' }): ReactElement {
  const palette = usePalette();
  return (
    <LinearGradient
      colors={[palette[kind], palette[`${kind}-deep`]]}
      style={StyleSheet.absoluteFill}
    />
  );
}
