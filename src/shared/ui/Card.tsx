import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { shadows } from '@/shared/theme/tokens';
import { Text } from './Text';

interface Props {
  title?: string;
  /** Stands beside the title. */
  aside?: ReactNode;
  /** For rows, which bring their own padding. */
  flush?: boolean;
  hero?: boolean;
  className?: string;
  children: ReactNode;
}

/** A browser then moves the card without drawing it again. The margin leaves room for focus rings. */
const SELF_CONTAINED = 'web:[contain:content] web:[overflow-clip-margin:4px]';

export function Card({ title, aside, flush, hero, className = '', children }: Props): ReactElement {
  return (
    <View
      style={shadows.card}
      className={`bg-card ${hero ? 'rounded-hero' : 'rounded-row'} ${flush ? 'py-1.5' : 'gap-3 p-4'} ${SELF_CONTAINED} ${className}`}
    >
      {title !== undefined && (
        <View
          className={`flex-row flex-wrap items-center justify-between gap-x-3 ${flush ? 'px-4 pb-1 pt-2.5' : ''}`}
        >
          <Text variant="strong" level={2} className="shrink">
            {title}
          </Text>
          {aside}
        </View>
      )}
      {children}
    </View>
  );
}
