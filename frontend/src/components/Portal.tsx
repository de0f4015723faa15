import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useId,
  useLayoutEffect,
  useState,
  type ReactNode,
} from 'react';
import { StyleSheet, View } from 'react-native';

interface Layer {
  content: ReactNode;
  isVisible: boolean;
}

type SetLayer = (id: string, layer: Layer | null) => void;

const PortalContext = createContext<SetLayer | null>(null);

/**
 * Draws the content of descendant `Portal`s above `children`, and hides all but the top layer
 * from screen readers. Unlike React Native's `Modal`, the layers stay in this view hierarchy,
 * so a sibling such as the lock screen can cover them.
 */
export function PortalHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<ReadonlyMap<string, Layer>>(new Map());
  const setLayer = useCallback<SetLayer>((id, layer) => {
    setLayers((currentLayers) => {
      const nextLayers = new Map(currentLayers);
      if (layer) nextLayers.set(id, layer);
      else nextLayers.delete(id);
      return nextLayers;
    });
  }, []);
  const topLayer = [...layers.values()].filter((layer) => layer.isVisible).pop();

  return (
    <PortalContext value={setLayer}>
      <View collapsable={false} aria-hidden={topLayer !== undefined} style={styles.content}>
        {children}
      </View>
      {[...layers].map(([id, layer]) => (
        <View
          key={id}
          collapsable={false}
          aria-hidden={layer !== topLayer}
          style={[StyleSheet.absoluteFill, !layer.isVisible && styles.hidden]}
        >
          {layer.content}
        </View>
      ))}
    </PortalContext>
  );
}

/**
 * Renders `children` in the nearest `PortalHost`. They see the contexts above the host, and the
 * navigation and route of this screen; other contexts, such as a `FormProvider`, do not follow.
 */
export function Portal({ isVisible, children }: { isVisible: boolean; children: ReactNode }) {
  const id = useId();
  const setLayer = use(PortalContext);
  const navigation = use(NavigationContext);
  const route = use(NavigationRouteContext);
  if (!setLayer) throw new Error('Portal must be rendered inside a PortalHost.');

  // A layout effect commits before the next frame, which controlled text inputs require.
  useLayoutEffect(() => {
    const content = (
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>{children}</NavigationRouteContext>
      </NavigationContext>
    );
    setLayer(id, { content, isVisible });
  }, [children, id, isVisible, navigation, route, setLayer]);
  useLayoutEffect(() => () => setLayer(id, null), [id, setLayer]);

  return null;
}

const styles = StyleSheet.create({ content: { flex: 1 }, hidden: { display: 'none' } });
