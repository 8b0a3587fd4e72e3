import type { Schemas } from '@/libs/api/types';

export type ReviewInput = Required<Schemas['ReviewInput']>;

export type Write =
  | { kind: 'visit'; arrival: Required<Omit<Schemas['VisitInput'], 'exhibitionId'>> }
  | { kind: 'review-save'; review: ReviewInput }
  | { kind: 'review-delete' };

interface WriteTarget {
  userId: string;
  /** A copy, so that My Visits can list the write when the cache no longer holds the exhibition. */
  exhibition: Schemas['VisitedExhibition'];
}

export type QueuedWrite = WriteTarget & Write;

export interface Refusal extends WriteTarget {
  kind: Write['kind'];
  /** The problem code that the server answered with. */
  code: string;
  /** The review that could not be saved. */
  unsentReview: ReviewInput | null;
}

export interface WriteQueue {
  /** In sending order. A user has at most one visit and one review write per exhibition. */
  writes: QueuedWrite[];
  refusals: Refusal[];
}

function hasSameTarget(first: WriteTarget, second: WriteTarget): boolean {
  return first.userId === second.userId && first.exhibition.id === second.exhibition.id;
}

function appendReviewWrite(writes: QueuedWrite[], write: QueuedWrite): QueuedWrite[] {
  const kept = writes.filter((other) => other.kind === 'visit' || !hasSameTarget(other, write));
  return [...kept, write];
}

/** A review that was refused for lack of a visit follows the new visit. */
function appendVisitWrite({ writes, refusals }: WriteQueue, write: QueuedWrite): QueuedWrite[] {
  if (writes.some((other) => other.kind === 'visit' && hasSameTarget(other, write))) return writes;
  const review = refusals.find((refusal) => hasSameTarget(refusal, write))?.unsentReview;
  if (!review) return [...writes, write];
  const { userId, exhibition } = write;
  return [...writes, write, { userId, exhibition, kind: 'review-save', review }];
}

/** The first arrival and the last review edit are kept. */
export function enqueueWrite(queue: WriteQueue, write: QueuedWrite): WriteQueue {
  return {
    writes:
      write.kind === 'visit'
        ? appendVisitWrite(queue, write)
        : appendReviewWrite(queue.writes, write),
    refusals: queue.refusals.filter((refusal) => !hasSameTarget(refusal, write)),
  };
}

/** Compares by identity: an edit that replaced `write` while it was in flight stays queued. */
export function completeWrite(queue: WriteQueue, write: QueuedWrite): WriteQueue {
  return { ...queue, writes: queue.writes.filter((other) => other !== write) };
}

/** Replaces `write`, and the review that waits for it, with a refusal that keeps the review. */
export function refuseWrite(queue: WriteQueue, write: QueuedWrite, code: string): WriteQueue {
  if (!queue.writes.includes(write)) return queue;
  const refusedWrites = queue.writes.filter((other) => hasSameTarget(other, write));
  const unsentReview = refusedWrites.find((other) => other.kind === 'review-save')?.review ?? null;
  const { userId, exhibition, kind } = write;
  return {
    writes: queue.writes.filter((other) => !refusedWrites.includes(other)),
    refusals: [...queue.refusals, { userId, exhibition, kind, code, unsentReview }],
  };
}
