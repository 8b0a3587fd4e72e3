import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { KeyValueStorage } from '@/libs/adapters/storage';
import {
  completeWrite,
  enqueueWrite,
  refuseWrite,
  type QueuedWrite,
  type Refusal,
  type WriteQueue,
} from '@/libs/write-queue/write-queue';

interface WriteQueueState extends WriteQueue {
  enqueue: (write: QueuedWrite) => void;
  complete: (write: QueuedWrite) => void;
  refuse: (write: QueuedWrite, code: string) => void;
  dismissRefusal: (refusal: Refusal) => void;
  discardForUser: (userId: string) => void;
}

export function createWriteQueueStore(storage: KeyValueStorage) {
  return createStore<WriteQueueState>()(
    persist(
      (set) => ({
        writes: [],
        refusals: [],
        enqueue: (write) => set((queue) => enqueueWrite(queue, write)),
        complete: (write) => set((queue) => completeWrite(queue, write)),
        refuse: (write, code) => set((queue) => refuseWrite(queue, write, code)),
        dismissRefusal: (refusal) =>
          set(({ refusals }) => ({ refusals: refusals.filter((other) => other !== refusal) })),
        discardForUser: (userId) =>
          set(({ writes, refusals }) => ({
            writes: writes.filter((write) => write.userId !== userId),
            refusals: refusals.filter((refusal) => refusal.userId !== userId),
          })),
      }),
      // A new version needs a `migrate` function: without one, zustand drops the stored writes.
      { name: 'write-queue', version: 1, storage: createJSONStorage(() => storage) },
    ),
  );
}
