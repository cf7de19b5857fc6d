import { CUT, FINISH, MOVE, VERTEX_SIZE } from './mesh.const';
import type { Brush, MeshData, Move, Vec3 } from './mesh.typings';

const SHARED_AT = 6;
const SHIFT_AT = 12;

/** A slide differs from vertex to vertex, and is written with each. */
function encodeMove(move: Move | undefined): number[] {
  if (!move) return [0, 0, 0, MOVE.still];
  if (move.kind === 'swing') return [move.hinge.x, move.hinge.y, move.radians, MOVE.swing];
  return move.kind === 'slide' ? [0, 0, 0, MOVE.slide] : [move.radius, 0, 0, MOVE.sprite];
}

function getCut({ wall }: Brush): number {
  if (!wall) return CUT.never;
  if (wall.isScreen) return CUT.screen;
  return wall.outward ? CUT.outer : CUT.inner;
}

/** Gathers any number of parts into one mesh. */
export class MeshWriter {
  private vertices = new Float32Array(16384 * VERTEX_SIZE);
  private readonly indices: number[] = [];
  private count = 0;
  private end = 0;
  /** The last brush, and what it gives every vertex. */
  private brush: Brush | null = null;
  private readonly shared = new Float32Array(VERTEX_SIZE - SHARED_AT);
  private getShift: ((vertex: Vec3) => Vec3) | null = null;

  /** Returns the vertex's index. */
  addVertex(vertex: Vec3, normal: Vec3, brush: Brush): number {
    if (this.end === this.vertices.length) {
      const grown = new Float32Array(this.end * 2);
      grown.set(this.vertices);
      this.vertices = grown;
    }
    if (brush !== this.brush) this.load(brush);
    // No loops: a first build runs before the engine has compiled any of this.
    const { vertices, shared, end } = this;
    vertices[end] = vertex[0];
    vertices[end + 1] = vertex[1];
    vertices[end + 2] = vertex[2];
    vertices[end + 3] = normal[0];
    vertices[end + 4] = normal[1];
    vertices[end + 5] = normal[2];
    vertices.set(shared, end + SHARED_AT);
    if (this.getShift) vertices.set(this.getShift(vertex), end + SHIFT_AT);
    this.end += SHARED_AT + shared.length;
    return this.count++;
  }

  /** Its corners run anticlockwise, seen from the front. */
  addTriangle(a: number, b: number, c: number): void {
    this.indices.push(a, b, c);
  }

  /** A flat, convex face whose corners run anticlockwise, seen from the front. */
  addFace(corners: readonly Vec3[], normal: Vec3, brush: Brush): void {
    const first = this.count;
    for (let at = 0; at < corners.length; at++) this.addVertex(corners[at]!, normal, brush);
    for (let at = first + 2; at < this.count; at++) this.indices.push(first, at - 1, at);
  }

  finish(): MeshData {
    return {
      vertices: this.vertices.subarray(0, this.end),
      indices: new Uint32Array(this.indices),
    };
  }

  private load(brush: Brush): void {
    const { slot, finish = FINISH.plain, base = 0, wall, move } = brush;
    this.brush = brush;
    this.getShift = move?.kind === 'slide' ? move.getShift : null;
    this.shared.set([
      slot,
      finish,
      base,
      getCut(brush),
      wall?.outward?.x ?? 0,
      wall?.outward?.y ?? 0,
    ]);
    this.shared.set(encodeMove(move), SHIFT_AT - SHARED_AT);
  }
}

export interface Writers {
  /** Opaque parts. */
  solid: MeshWriter;
  /** Parts that blend with what is behind them. */
  sheer: MeshWriter;
}
