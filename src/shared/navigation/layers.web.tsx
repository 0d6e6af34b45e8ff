import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useDeferredValue,
  useRef,
  type ReactElement,
  type RefObject,
} from 'react';
import type { Layers } from './layerTypes';

const LayerElement = createContext<RefObject<HTMLDivElement | null>>({ current: null });

function Layer({ children }: { children: ReactElement }): ReactElement {
  const element = useRef<HTMLDivElement>(null);
  const onTop = useIsFocused();
  // Turning inert restyles the whole screen, which can wait for the one that opens over it.
  const wasOnTop = useDeferredValue(onTop);
  return (
    <div
      ref={element}
      inert={!onTop && !wasOnTop}
      className="absolute inset-0 flex flex-col bg-page web:[contain:strict] web:[will-change:opacity]"
    >
      <LayerElement value={element}>{children}</LayerElement>
    </div>
  );
}

// Beneath any other kind, the stack hides a screen, and the browser must lay it out anew on return.
const SEE_THROUGH = { presentation: 'transparentModal' } as const;

/** Each screen is an opaque layer over the rest, which stay drawn but out of reach. */
export const layers: Layers = {
  screen: SEE_THROUGH,
  form: SEE_THROUGH,
  layout: ({ children }) => <Layer>{children}</Layer>,
  useLift() {
    const element = use(LayerElement);
    return (close) => {
      const classes = element.current?.classList;
      classes?.add('opacity-0');
      // The second callback comes after a frame has been drawn.
      requestAnimationFrame(() =>
        requestAnimationFrame(() => {
          // It stays after all if another screen has opened over it meanwhile.
          classes?.remove('opacity-0');
          close();
        }),
      );
    };
  },
};
