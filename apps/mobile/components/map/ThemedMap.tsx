import { useServices } from '../../hooks/core/use-services';
import { useTheme } from '../../hooks/core/use-theme';
import type { MapViewProps } from '../../services/map/map-service';

export const STREET_ZOOM = 15;

export function ThemedMap(props: Omit<MapViewProps, 'colorScheme'>) {
  const { map } = useServices();
  const { colorScheme } = useTheme();
  return <map.View {...props} colorScheme={colorScheme} />;
}
