import {
  MAX_IMPORT_BYTES,
  routes,
  writeMatches,
  type ColumnMatches,
  type DateOrder,
  type ImportKind,
  type ImportReport,
  type ImportTarget,
} from '@aulario/contract';
import { useState } from 'react';
import type { PickedFile } from '../../types/device';
import type { Loadable, WriteState } from '../../types/loadable';
import { useAppNavigation } from '../useAppNavigation';
import { useServices } from '../useServices';
import { useWrite } from '../useWrite';
import { useImportReport } from './useImports';

export const IMPORT_STEPS = ['file', 'columns', 'review', 'outcome'] as const;
export type ImportStep = (typeof IMPORT_STEPS)[number];

/** How the file is to be read, beyond what it says itself. */
interface Reading {
  matches?: ColumnMatches;
  dateOrder?: DateOrder;
}

interface Draft extends Reading {
  file?: PickedFile;
  /** Left out until the person has moved between steps. */
  step?: ImportStep;
}

export interface ImportSteps {
  step: ImportStep;
  fileName?: string;
  /** The dry run of the file, as it is read now. */
  preview: Loadable<ImportReport>;
  upload: WriteState & { error: Error | null; fraction: number };
  pickFault?: 'unavailable' | 'wrong_format' | 'too_large';
  pickFile(): Promise<void>;
  goTo(step: ImportStep): void;
  readAgain(reading: Reading): void;
  confirm(): Promise<void>;
}

function firstStepOf({ layout }: ImportReport, { matches }: Draft): ImportStep {
  const isClear =
    layout?.expected.every(column => column.letter || !column.required) &&
    layout.found.every(({ letter }) =>
      layout.expected.some(column => column.letter === letter),
    );
  return !layout || (isClear && !matches) ? 'review' : 'columns';
}

export function useImportSteps(
  kind: ImportKind,
  target: ImportTarget,
): ImportSteps {
  const { device } = useServices();
  const { replace } = useAppNavigation();
  const [draft, setDraft] = useState<Draft>({ step: 'file' });
  const [previewId, setPreviewId] = useState<string>();
  const [fraction, setFraction] = useState(0);
  const [pickFault, setPickFault] = useState<ImportSteps['pickFault']>();
  const preview = useImportReport(previewId);

  const upload = useWrite(
    ({ file, matches, dateOrder, dryRun }: Draft & { dryRun: boolean }, call) =>
      call(routes.imports.startImport, {
        params: { kind },
        query: {
          ...target,
          dryRun,
          dateOrder,
          match: matches && writeMatches(matches),
        },
        file,
        onProgress: setFraction,
      }),
  );

  function check(next: Draft): void {
    setDraft(next);
    setPreviewId(undefined);
    setFraction(0);
    upload.mutate(
      { ...next, dryRun: true },
      { onSuccess: ({ id }) => setPreviewId(id) },
    );
  }

  async function pickFile(): Promise<void> {
    const outcome = await device.pickFile('spreadsheet');
    if (outcome.kind !== 'picked') {
      setPickFault(outcome.kind === 'cancelled' ? undefined : outcome.kind);
    } else if (outcome.file.bytes > MAX_IMPORT_BYTES) {
      setPickFault('too_large');
    } else {
      setPickFault(undefined);
      // The same file, corrected, is read as before.
      const earlier = outcome.file.name === draft.file?.name && draft;
      check({ ...earlier, file: outcome.file, step: undefined });
    }
  }

  return {
    step:
      draft.step ??
      (preview.data ? firstStepOf(preview.data, draft) : 'columns'),
    fileName: draft.file?.name,
    preview,
    upload: { isPending: upload.isPending, error: upload.error, fraction },
    pickFault,
    pickFile,
    goTo: step => setDraft({ ...draft, step }),
    readAgain: reading =>
      check({
        ...draft,
        ...reading,
        step: preview.data ? 'review' : draft.step,
      }),
    confirm: async () => {
      const { id } = await upload.mutateAsync({ ...draft, dryRun: false });
      replace('Import', { id });
    },
  };
}
