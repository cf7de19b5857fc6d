import { isInShapes } from '@/domain/geometry/polygon';

import { VERTEX_SIZE } from './mesh.const';
import type { MeshData, Storey, Vec3 } from './mesh.typings';

export interface Triangle {
  corners: [Vec3, Vec3, Vec3];
  /** As stored. */
  normal: Vec3;
  /** From the winding: it points out of the front, and is as long as the triangle is large. */
  facing: Vec3;
  slot: number;
}

export function listTriangles({ vertices, indices }: MeshData): Triangle[] {
  const read = (index: number, offset: number): Vec3 => {
    const at = indices[index]! * VERTEX_SIZE + offset;
    return [vertices[at]!, vertices[at + 1]!, vertices[at + 2]!];
  };
  return Array.from({ length: indices.length / 3 }, (_, triangle) => {
    const first = triangle * 3;
    const [a, b, c] = [read(first, 0), read(first + 1, 0), read(first + 2, 0)];
    const cross = (p: 0 | 1 | 2, q: 0 | 1 | 2) =>
      ((b[p] - a[p]) * (c[q] - a[q]) - (b[q] - a[q]) * (c[p] - a[p])) / 2;
    const facing: Vec3 = [cross(1, 2), cross(2, 0), cross(0, 1)];
    return { corners: [a, b, c], normal: read(first, 3), facing, slot: read(first, 6)[0] };
  });
}

export function expectSoundMeshes({ solid, sheer }: Storey, slotCount: number): void {
  for (const { vertices, indices } of [solid, sheer]) {
    expect(vertices.every(Number.isFinite)).toBe(true);
    expect(indices.every((index) => index < vertices.length / VERTEX_SIZE)).toBe(true);
  }
  const faulty = listTriangles(solid).filter(({ normal, facing, slot }) => {
    const agreement = normal[0] * facing[0] + normal[1] * facing[1] + normal[2] * facing[2];
    return agreement < -1e-5 || slot >= slotCount;
  });
  expect(faulty).toEqual([]);
}

export function expectTrueFloors({ solid, geometry, roomSlots }: Storey): void {
  const triangles = listTriangles(solid);
  for (const { room, area } of geometry.rooms) {
    const own = triangles.filter(({ slot }) => slot === roomSlots.get(room.id));
    expect(own.reduce((sum, { facing }) => sum + facing[1], 0)).toBeCloseTo(area, 2);
  }
}

/** Shut, each frame and leaf lies in the line of its wall, under the wall's top. */
export function expectOpeningsInWalls({ solid, geometry, openingSlots, height }: Storey): void {
  const triangles = listTriangles(solid);
  for (const { opening, a, b, thickness } of geometry.openings) {
    const slots = openingSlots.get(opening.id);
    if (!slots || opening.kind === 'passage') continue;
    const length = Math.hypot(b.x - a.x, b.y - a.y);
    const [ux, uy] = [(b.x - a.x) / length, (b.y - a.y) / length];
    const corners = triangles.flatMap((item) => (item.slot === slots.leaf ? item.corners : []));
    const strays = corners.filter(([x, up, y]) => {
      const along = (x - a.x) * ux + (y - a.y) * uy;
      const across = Math.abs((x - a.x) * uy - (y - a.y) * ux);
      return (
        along < -0.001 ||
        along > length + 0.001 ||
        across > Math.max(thickness, 0.1) / 2 + 0.02 ||
        up >= height
      );
    });
    expect(corners.length).toBeGreaterThan(0);
    expect(strays).toEqual([]);
    expect(isInShapes({ x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 }, geometry.solidWalls)).toBe(true);
  }
}
