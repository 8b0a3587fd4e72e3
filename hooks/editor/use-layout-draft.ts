import { useMutation } from '@tanstack/react-query';
import { useMemo, useRef, useState } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import type { Schemas } from '@/libs/api/types';
import type { EditorWall } from '@/libs/editor/types';
import type { WorkPosition } from '@/libs/editor/work-position';
import { playSuccessHaptic } from '@/libs/haptics/haptics';

import { useRefreshExhibition } from './use-editor-exhibition-query';

export type LayoutDraft = ReturnType<typeof useLayoutDraft>;

/** A wall with the editor's unsaved positions applied. They are kept if saving fails. */
export function useLayoutDraft(savedWall: EditorWall) {
  const { api } = useAppServices();
  const refreshExhibition = useRefreshExhibition(savedWall.exhibitionId);
  const [positions, setPositions] = useState<Partial<Record<string, WorkPosition>>>({});
  const hasMovedDuringSave = useRef(false);
  const wall = useMemo(() => {
    const works = savedWall.works.map((work) =>
      work.id in positions ? { ...work, ...positions[work.id] } : work,
    );
    return { ...savedWall, works };
  }, [savedWall, positions]);
  const movedWorks = wall.works.filter((work) => work.id in positions);

  function patchWork(id: string, body: Schemas['WorkPatch']) {
    return unwrapResponse(api.PATCH('/works/{id}', { params: { path: { id } }, body }));
  }

  const { mutate, isPending, error } = useMutation({
    async mutationFn(transfer: { workId: string; wallId: string } | null) {
      hasMovedDuringSave.current = false;
      for (const { id, xCm, yCm } of movedWorks) await patchWork(id, { xCm, yCm });
      if (transfer) await patchWork(transfer.workId, { wallId: transfer.wallId });
      await refreshExhibition();
    },
    onSuccess() {
      if (!hasMovedDuringSave.current) setPositions({});
      playSuccessHaptic();
    },
  });

  function setPosition(workId: string, position: WorkPosition): void {
    hasMovedDuringSave.current = true;
    setPositions((current) => ({ ...current, [workId]: position }));
  }

  /** Calls `onAllSaved` unless a work was moved meanwhile, which leaves that move to be saved. */
  function savePositions(onAllSaved: () => void): void {
    mutate(null, {
      onSuccess: () => {
        if (!hasMovedDuringSave.current) onAllSaved();
      },
    });
  }

  return {
    wall,
    hasChanges: movedWorks.length > 0,
    isSaving: isPending,
    saveError: error,
    setPosition,
    discardPositions: () => setPositions({}),
    savePositions,
    /** Saves the positions first, so that the server leaves the other works where they are seen. */
    moveToWall: (workId: string, wallId: string, onSuccess: () => void) =>
      mutate({ workId, wallId }, { onSuccess }),
  };
}
