import {
  createContext,
  Fragment,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { View } from 'react-native';

import { useRequiredContext } from '../../hooks/useRequiredContext';
import { layoutStyles } from './layout';

type OverlaysById = Record<string, ReactNode>;

const OverlayContext = createContext<Dispatch<SetStateAction<OverlaysById>> | null>(null);

/**
 * Renders overlays above one stack screen, in the same native window. A native Modal would cover
 * toasts, and iOS cannot present a picker or a second Modal while one is closing.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [overlaysById, setOverlaysById] = useState<OverlaysById>({});
  const overlays = Object.entries(overlaysById);
  return (
    <OverlayContext value={setOverlaysById}>
      <View aria-hidden={overlays.length > 0} collapsable={false} style={layoutStyles.fill}>
        {children}
      </View>
      {overlays.map(([id, overlay]) => (
        <Fragment key={id}>{overlay}</Fragment>
      ))}
    </OverlayContext>
  );
}

/** Renders `children` in the nearest OverlayHost. */
export function Overlay({ children }: { children: ReactNode }) {
  const id = useId();
  const setOverlaysById = useRequiredContext(OverlayContext, 'OverlayHost');

  useLayoutEffect(() => {
    setOverlaysById((overlaysById) => ({ ...overlaysById, [id]: children }));
  }, [id, children, setOverlaysById]);

  useLayoutEffect(
    () => () => setOverlaysById(({ [id]: _removed, ...remaining }) => remaining),
    [id, setOverlaysById],
  );

  return null;
}
