import { CUT, FINISH, MOVE, VERTEX_SIZE } from './mesh.const';
import type { Brush, MeshData, Move, Vec3 } from './mesh.typings';

const STILL = [0, 0, 0, MOVE.still];

function encodeMove(move: Move | undefined, vertex: Vec3): readonly number[] {
  if (!move) return STILL;
  if (move.kind === 'swing') return [move.hinge.x, move.hinge.y, move.radians, MOVE.swing];
  if (move.kind === 'slide') return [...move.getShift(vertex), MOVE.slide];
  return [move.radius, 0, 0, MOVE.sprite];
}

function getCut({ wall }: Brush): number {
  if (!wall) return CUT.never;
  if (wall.isScreen) return CUT.screen;
  return wall.outward ? CUT.outer : CUT.inner;
}

/** Gathers any number of parts into one mesh. */
export class MeshWriter {
  private vertices = new Float32Array(1024 * VERTEX_SIZE);
  private readonly indices: number[] = [];
  private count = 0;

  /** Returns the vertex's index. */
  addVertex(vertex: Vec3, normal: Vec3, brush: Brush): number {
    if (this.count * VERTEX_SIZE === this.vertices.length) {
      const grown = new Float32Array(this.vertices.length * 2);
      grown.set(this.vertices);
      this.vertices = grown;
    }
    const { vertices } = this;
    const at = this.count * VERTEX_SIZE;
    const move = encodeMove(brush.move, vertex);
    for (let axis = 0; axis < 3; axis++) {
      vertices[at + axis] = vertex[axis]!;
      vertices[at + 3 + axis] = normal[axis]!;
      vertices[at + 12 + axis] = move[axis]!;
    }
    vertices[at + 6] = brush.slot;
    vertices[at + 7] = brush.finish ?? FINISH.plain;
    vertices[at + 8] = brush.base ?? 0;
    vertices[at + 9] = getCut(brush);
    vertices[at + 10] = brush.wall?.outward?.x ?? 0;
    vertices[at + 11] = brush.wall?.outward?.y ?? 0;
    vertices[at + 15] = move[3]!;
    return this.count++;
  }

  /** Its corners run anticlockwise, seen from the front. */
  addTriangle(a: number, b: number, c: number): void {
    this.indices.push(a, b, c);
  }

  /** A flat, convex face whose corners run anticlockwise, seen from the front. */
  addFace(corners: readonly Vec3[], normal: Vec3, brush: Brush): void {
    const first = this.count;
    for (const corner of corners) this.addVertex(corner, normal, brush);
    for (let at = first + 2; at < this.count; at++) this.addTriangle(first, at - 1, at);
  }

  finish(): MeshData {
    return {
      vertices: this.vertices.slice(0, this.count * VERTEX_SIZE),
      indices: Uint32Array.from(this.indices),
    };
  }
}

export interface Writers {
  /** Opaque parts. */
  solid: MeshWriter;
  /** Parts that blend with what is behind them. */
  sheer: MeshWriter;
}
