import { useEffect } from 'react';

import type { MapViewProps } from './types';

/** Reports failed tiles at once. It replaces the Google map in a build without a key, where that map would crash. */
export function UnavailableMapView({ onTilesFailed }: MapViewProps): null {
  useEffect(() => {
    onTilesFailed();
  }, [onTilesFailed]);
  return null;
}
