import { MAX_DOCUMENT_BYTES } from '@aulario/contract';
import { useState } from 'react';
import type { PhotoOutcome, PickedFile } from '../types/device';
import { useServices } from './useServices';

type Obstacle = Exclude<PhotoOutcome['kind'], 'picked' | 'cancelled'>;

type Source = 'file' | 'camera' | 'gallery';

export function useFilePicker(onPick: (file: PickedFile) => void): {
  pick(source: Source): Promise<void>;
  /** Why the last try gave no file. */
  obstacle: Obstacle | undefined;
} {
  const { device } = useServices();
  const [obstacle, setObstacle] = useState<Obstacle>();
  const pick = async (source: Source): Promise<void> => {
    const outcome = await (source === 'file'
      ? device.pickFile('attachment')
      : device.pickPhoto(source));
    if (outcome.kind !== 'picked') {
      return setObstacle(
        outcome.kind === 'cancelled' ? undefined : outcome.kind,
      );
    }
    const file = 'file' in outcome ? outcome.file : outcome.photo;
    const fits = file.bytes <= MAX_DOCUMENT_BYTES;
    setObstacle(fits ? undefined : 'too_large');
    if (fits) {
      onPick(file);
    }
  };
  return { pick, obstacle };
}
