import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import FlatQueue from 'flatqueue';
import { getLngScale, METERS_PER_DEGREE, type LngLat } from '../osm/bounds.js';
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
const NODES_PER_BATCH = 64;
/** Less than a millisecond of work, after which other requests get their turn. */
const BATCHES_PER_TIME_SLICE = 40;
/** No path leaves its target's latitude by more than this, so the heuristic stays admissible. */
const LATITUDE_MARGIN_DEGREES = 0.2;

/** A* from one source. A further target reuses the nodes that earlier targets settled. */
export class PathSearch {
  private readonly states: CellState[] = [];
  private readonly statesByCellId = new Map<number, CellState>();
  private queue = new FlatQueue<number>();
  private nodeCount = 0;
  private batchCount = 0;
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
    for (;;) {
      const exit = this.findBestExit(target);
      const boundMeters = Math.min(exit.meters, maxMeters);
      if (!this.hasNodeWithin(boundMeters)) {
        return exit.meters <= maxMeters ? this.tracePath(exit.nodeId) : undefined;
      }
      if (this.states.length >= MAX_CELL_COUNT || this.nodeCount >= MAX_NODE_COUNT)
        return undefined;

      const missingCellId = this.settleBatch(boundMeters);
      if (missingCellId !== undefined) this.getState(await this.graph.loadCell(missingCellId));
      if (++this.batchCount % BATCHES_PER_TIME_SLICE === 0) await yieldToEventLoop();
    }
  }

  /** Returns the end of the target's segment through which the target is nearest so far. */
  private findBestExit(target: SnappedPoint): { nodeId: number; meters: number } {
    let best = { nodeId: NO_NODE, meters: Infinity };
    for (const end of target.ends) {
      const state = this.getState(end.cell);
      const meters = state.meters[end.node]! + end.meters;
      if (meters < best.meters) best = { nodeId: state.firstNodeId + end.node, meters };
    }
    return best;
  }

  private hasNodeWithin(boundMeters: number): boolean {
    return (this.queue.peekValue() ?? Infinity) < boundMeters;
  }

  /** Settles up to NODES_PER_BATCH nodes. Stops at a cell that is not loaded, and returns its id. */
  private settleBatch(boundMeters: number): number | undefined {
    for (let step = 0; step < NODES_PER_BATCH && this.hasNodeWithin(boundMeters); step++) {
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

  /** Most nodes only shape a street, so each edge is followed to the next junction without queueing. */
  private relaxEdges(state: CellState, source: number): void {
    const { id, firstEdges, edgeTargets, edgeMeters, ownerCellIds } = state.cell;
    const { meters: nodeMeters, previousNodeIds, firstNodeId } = state;
    for (let firstEdge = firstEdges[source]!; firstEdge < firstEdges[source + 1]!; firstEdge++) {
      let previous = source;
      let edge = firstEdge;
      for (;;) {
        const node = edgeTargets[edge]!;
        const meters = nodeMeters[previous]! + edgeMeters[edge]!;
        if (meters >= nodeMeters[node]!) break;
        nodeMeters[node] = meters;
        previousNodeIds[node] = firstNodeId + previous;

        edge = firstEdges[node]!;
        const degree = firstEdges[node + 1]! - edge;
        if (degree > 2 || ownerCellIds[node] !== id) {
          this.enqueueNode(state, node);
          break;
        }
        if (degree === 2 && edgeTargets[edge] === previous) edge++;
        previous = node;
      }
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
