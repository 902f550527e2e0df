import { useState } from 'react';
import type { PhotoOutcome, PickedFile } from '../../types/device';
import { useServices } from '../useServices';

type Obstacle = Exclude<PhotoOutcome['kind'], 'picked' | 'cancelled'>;

interface PhotoPicker {
  pick(source: 'camera' | 'gallery'): Promise<void>;
  /** Why the last try gave no photo. */
  obstacle: Obstacle | undefined;
}

export function usePhotoPicker(
  onPick: (photo: PickedFile) => void,
): PhotoPicker {
  const { device } = useServices();
  const [obstacle, setObstacle] = useState<Obstacle>();
  return {
    obstacle,
    pick: async source => {
      setObstacle(undefined);
      const outcome = await device.pickPhoto(source);
      if (outcome.kind === 'picked') {
        onPick(outcome.photo);
      } else if (outcome.kind !== 'cancelled') {
        setObstacle(outcome.kind);
      }
    },
  };
}
