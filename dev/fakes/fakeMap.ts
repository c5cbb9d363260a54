import type {Bounds} from '../../domain/schemas/common';
import type {Unsubscribe} from '../../src/services/device';

interface MapCamera {
  getBounds(): Bounds;
  /** Acts as a pan or zoom by the rider. */
  setBounds(bounds: Bounds): void;
}

/** Controls the MapView that was mounted last. */
export interface FakeMap extends MapCamera {
  registerCamera(camera: MapCamera): Unsubscribe;
}

export function createFakeMap(): FakeMap {
  const cameras = new Set<MapCamera>();

  function getCurrentCamera(): MapCamera {
    const camera = [...cameras].at(-1);
    if (!camera) {
      throw new Error('No MapView is mounted');
    }
    return camera;
  }

  return {
    getBounds: () => getCurrentCamera().getBounds(),
    setBounds: bounds => getCurrentCamera().setBounds(bounds),
    registerCamera(camera) {
      cameras.add(camera);
      return () => {
        cameras.delete(camera);
      };
    },
  };
}
