import * as THREE from 'three';

import { VERTEX_LAYOUT, VERTEX_SIZE } from '../mesh/mesh.const';
import type { MeshData, Storey } from '../mesh/mesh.typings';
import { DEPTH_FRAGMENT, SHEER_FRAGMENT, SOLID_FRAGMENT } from './fragmentShaders';
import { DEPTH_VERTEX, HOUSE_VERTEX } from './vertexShaders';

export type Uniforms = Record<string, THREE.IUniform>;

/** Marks come out of the shader with their colour already multiplied by their alpha. */
export const BLENDED = {
  transparent: true,
  depthWrite: false,
  blending: THREE.CustomBlending,
  blendSrc: THREE.OneFactor,
  blendDst: THREE.OneMinusSrcAlphaFactor,
} as const;

/** `lights` has three hand the shader the sun's shadow map. */
export function createLitMaterial(uniforms: Uniforms, options: THREE.ShaderMaterialParameters) {
  return new THREE.ShaderMaterial({
    ...options,
    lights: true,
    uniforms: { ...THREE.UniformsUtils.clone(THREE.UniformsLib.lights), ...uniforms },
  });
}

function createGeometry({ vertices, indices }: MeshData): THREE.BufferGeometry {
  const geometry = new THREE.BufferGeometry().setIndex(new THREE.BufferAttribute(indices, 1));
  const buffer = new THREE.InterleavedBuffer(vertices, VERTEX_SIZE);
  let offset = 0;
  for (const [name, size] of VERTEX_LAYOUT) {
    geometry.setAttribute(name, new THREE.InterleavedBufferAttribute(buffer, size, offset));
    offset += size;
  }
  // Nothing is culled, but three would still walk every vertex for a sphere to sort by.
  geometry.boundingSphere = new THREE.Sphere();
  return geometry;
}

/** The GPU's copy of one storey: two meshes and its light grid. */
export function createStoreyView({ solid, sheer, grid, height }: Storey, shared: Uniforms) {
  const texture = new THREE.DataTexture(grid.texels, grid.columns, grid.rows);
  texture.magFilter = texture.minFilter = THREE.LinearFilter;
  texture.needsUpdate = true;
  const box = [grid.x, grid.y, grid.columns / grid.density, grid.rows / grid.density];
  const own = {
    grid: { value: texture },
    gridBox: { value: box },
    storeyHeight: { value: height },
    innerHeight: { value: height },
  };
  const uniforms = { ...shared, ...own };

  const body = new THREE.Mesh(
    createGeometry(solid),
    createLitMaterial(uniforms, {
      vertexShader: HOUSE_VERTEX,
      fragmentShader: SOLID_FRAGMENT,
      shadowSide: THREE.DoubleSide,
      // The ends of two wall pieces meet inside the wall, and would show through it as a seam.
      polygonOffset: true,
      polygonOffsetFactor: 0.5,
    }),
  );
  const glass = new THREE.Mesh(
    createGeometry(sheer),
    createLitMaterial(uniforms, {
      ...BLENDED,
      vertexShader: HOUSE_VERTEX,
      fragmentShader: SHEER_FRAGMENT,
    }),
  );
  const depth = new THREE.ShaderMaterial({
    uniforms,
    vertexShader: DEPTH_VERTEX,
    fragmentShader: DEPTH_FRAGMENT,
    colorWrite: false,
  });
  body.castShadow = true;
  body.customDepthMaterial = depth;
  body.frustumCulled = glass.frustumCulled = false;

  return {
    group: new THREE.Group().add(body, glass),
    uniforms: own,
    disposables: [texture, depth, body.geometry, body.material, glass.geometry, glass.material],
  };
}
