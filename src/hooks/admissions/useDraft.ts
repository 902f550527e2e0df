import { routes, type ApplicationDraft } from '@aulario/contract';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';
import type { Loadable } from '../../types/loadable';
import { mapLoadable } from '../loadable';
import { queryKeyOf, useApiQuery } from '../useApiQuery';
import { useOnline } from '../useOnline';
import { useServices } from '../useServices';

const { getDraft, saveDraft } = routes.admissions;
const DRAFT_KEY = queryKeyOf(getDraft, {});
const SAVE_AFTER_MS = 700;

export function useDraft(): Loadable<ApplicationDraft | null> {
  return mapLoadable(useApiQuery(getDraft, {}), kept => kept.draft);
}

export interface DraftKeeper {
  /** Undefined until something is typed. */
  status: 'saving' | 'saved' | 'unsaved' | undefined;
  /** Runs a write that removes the draft, so that no late save brings it back. */
  endWith<Result>(write: () => Promise<Result>): Promise<Result>;
}

/** Saves what is typed whenever typing pauses. */
export function useDraftKeeper(draft: ApplicationDraft): DraftKeeper {
  const { call, queryClient } = useServices();
  const online = useOnline();
  const typed = JSON.stringify(draft);
  const [initial] = useState(typed);
  const [isEnding, setEnding] = useState(false);
  const lastSave = useRef<Promise<unknown>>(undefined);

  const {
    mutateAsync,
    variables: sent = initial,
    status,
  } = useMutation({
    mutationFn: (text: string) => call(saveDraft, { body: JSON.parse(text) }),
    onSuccess: kept => queryClient.setQueryData(DRAFT_KEY, kept),
  });

  // One save at a time, so that an older one never lands after a newer.
  const isDue = typed !== sent && online && !isEnding && status !== 'pending';
  useEffect(() => {
    const save = (): void => {
      lastSave.current = Promise.allSettled([mutateAsync(typed)]);
    };
    const timer = isDue ? setTimeout(save, SAVE_AFTER_MS) : undefined;
    return () => clearTimeout(timer);
  }, [isDue, typed, mutateAsync]);

  const afterSending = {
    idle: undefined,
    pending: 'saving',
    success: 'saved',
    error: 'unsaved',
  } as const;
  return {
    status:
      typed === sent ? afterSending[status] : online ? 'saving' : 'unsaved',
    endWith: async write => {
      setEnding(true);
      await lastSave.current;
      const result = await write().catch(error => {
        setEnding(false);
        throw error;
      });
      queryClient.setQueryData(DRAFT_KEY, { draft: null });
      return result;
    },
  };
}
