import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import FlatQueue from 'flatqueue';
import type { LngLat } from '../osm/bounds.js';
import { getLngScale, METERS_PER_DEGREE } from './cell-grid.js';
import type { SnappedPoint } from './snap-to-street.js';
import { findOwnedNode, getNodePosition, type StreetCell } from './street-cell.js';
import type { StreetGraph } from './street-graph.js';

/** What the search knows about one cell's nodes. A node's id is `firstNodeId` plus its index. */
interface CellState {
  cell: StreetCell;
  firstNodeId: number;
  meters: Float64Array;
  previousNodeIds: Int32Array;
  isSettled: Uint8Array;
}

const NODE_INDEX_BITS = 20;
const NODE_INDEX_MASK = 2 ** NODE_INDEX_BITS - 1;
const NO_NODE = -1;
/** With these two limits an unreachable target costs bounded time and memory. */
const MAX_CELL_COUNT = 1000;
const MAX_NODE_COUNT = 2_000_000;
/** About a millisecond of work, after which other requests get their turn. */
const STEPS_PER_TIME_SLICE = 10_000;
/** No path strays further from its target's latitude, so the estimate never exceeds the truth. */
const LATITUDE_MARGIN_DEGREES = 0.2;

/** A* from one source. A further target reuses the nodes that earlier targets settled. */
export class PathSearch {
  private readonly states: CellState[] = [];
  private readonly statesByCellId = new Map<number, CellState>();
  private queue = new FlatQueue<number>();
  private nodeCount = 0;
  private stepCount = 0;
  private goal = { lng: 0, lat: 0, lngScale: 1 };

  constructor(
    private readonly graph: StreetGraph,
    source: SnappedPoint,
  ) {
    for (const { cell, node, meters } of source.ends) {
      this.relaxNode(this.getState(cell), node, meters, NO_NODE);
    }
  }

  /** Returns the nodes of the shortest path, or undefined if none is within `maxMeters`. */
  async findPath(target: SnappedPoint, maxMeters: number): Promise<LngLat[] | undefined> {
    this.setGoal(target.streetPosition);
    const exits = target.ends.map((end) => ({ ...end, state: this.getState(end.cell) }));
    let bestMeters = maxMeters;
    let bestNodeId = NO_NODE;
    const updateBest = () => {
      for (const { state, node, meters } of exits) {
        if (state.meters[node]! + meters >= bestMeters) continue;
        bestMeters = state.meters[node]! + meters;
        bestNodeId = state.firstNodeId + node;
      }
      return bestMeters;
    };

    for (;;) {
      const missingCellId = this.runTimeSlice(updateBest);
      if (this.isFinished(updateBest())) break;
      if (this.states.length >= MAX_CELL_COUNT || this.nodeCount >= MAX_NODE_COUNT)
        return undefined;
      if (missingCellId !== undefined) this.getState(await this.graph.loadCell(missingCellId));
      if (this.stepCount >= STEPS_PER_TIME_SLICE) {
        this.stepCount = 0;
        await yieldToEventLoop();
      }
    }
    return bestNodeId === NO_NODE ? undefined : this.tracePath(bestNodeId);
  }

  private isFinished(bestMeters: number): boolean {
    return (this.queue.peekValue() ?? Infinity) >= bestMeters;
  }

  /** Settles nodes until the search is finished, the slice ends or a cell is needed, whose id it returns. */
  private runTimeSlice(getBestMeters: () => number): number | undefined {
    for (; this.stepCount < STEPS_PER_TIME_SLICE; this.stepCount++) {
      if (this.isFinished(getBestMeters())) break;
      const nodeId = this.queue.peek()!;
      const state = this.states[nodeId >> NODE_INDEX_BITS]!;
      const node = nodeId & NODE_INDEX_MASK;
      const ownerCellId = state.cell.ownerCellIds[node]!;
      const ownerState =
        ownerCellId === state.cell.id ? state : this.statesByCellId.get(ownerCellId);
      if (!ownerState) return ownerCellId;

      this.queue.pop();
      if (state.isSettled[node]) continue;
      state.isSettled[node] = 1;
      if (ownerState === state) {
        this.relaxEdges(state, node);
      } else {
        const ownedNode = findOwnedNode(ownerState.cell, state.cell, node);
        if (ownedNode === undefined) continue;
        this.relaxNode(ownerState, ownedNode, state.meters[node]!, state.previousNodeIds[node]!);
      }
    }
    return undefined;
  }

  private relaxEdges(state: CellState, node: number): void {
    const { firstEdges, edgeTargets, edgeMeters } = state.cell;
    const meters = state.meters[node]!;
    for (let edge = firstEdges[node]!; edge < firstEdges[node + 1]!; edge++) {
      this.relaxNode(
        state,
        edgeTargets[edge]!,
        meters + edgeMeters[edge]!,
        state.firstNodeId + node,
      );
    }
  }

  private relaxNode(state: CellState, node: number, meters: number, previousNodeId: number): void {
    if (meters >= state.meters[node]!) return;
    state.meters[node] = meters;
    state.previousNodeIds[node] = previousNodeId;
    this.enqueueNode(state, node);
  }

  private enqueueNode({ cell, firstNodeId, meters }: CellState, node: number): void {
    const x = (cell.lngs[node]! - this.goal.lng) * this.goal.lngScale;
    const y = cell.lats[node]! - this.goal.lat;
    this.queue.push(
      firstNodeId + node,
      meters[node]! + Math.sqrt(x * x + y * y) * METERS_PER_DEGREE,
    );
  }

  /** Settled distances hold for any goal; only the queue's priorities depend on it. */
  private setGoal([lng, lat]: LngLat): void {
    this.goal = { lng, lat, lngScale: getLngScale(Math.abs(lat) + LATITUDE_MARGIN_DEGREES) };
    const queuedNodeIds = this.queue.ids.slice(0, this.queue.length);
    this.queue = new FlatQueue();
    for (const nodeId of queuedNodeIds) {
      this.enqueueNode(this.states[nodeId >> NODE_INDEX_BITS]!, nodeId & NODE_INDEX_MASK);
    }
  }

  private getState(cell: StreetCell): CellState {
    const existingState = this.statesByCellId.get(cell.id);
    if (existingState) return existingState;
    const nodeCount = cell.lngs.length;
    const state = {
      cell,
      firstNodeId: this.states.length << NODE_INDEX_BITS,
      meters: new Float64Array(nodeCount).fill(Infinity),
      previousNodeIds: new Int32Array(nodeCount),
      isSettled: new Uint8Array(nodeCount),
    };
    this.states.push(state);
    this.statesByCellId.set(cell.id, state);
    this.nodeCount += nodeCount;
    return state;
  }

  private tracePath(lastNodeId: number): LngLat[] {
    const positions: LngLat[] = [];
    for (let nodeId = lastNodeId; nodeId !== NO_NODE;) {
      const { cell, previousNodeIds } = this.states[nodeId >> NODE_INDEX_BITS]!;
      positions.push(getNodePosition(cell, nodeId & NODE_INDEX_MASK));
      nodeId = previousNodeIds[nodeId & NODE_INDEX_MASK]!;
    }
    return positions.reverse();
  }
}
