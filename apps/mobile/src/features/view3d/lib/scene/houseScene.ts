import * as THREE from 'three';

import type { Lens } from '../camera/camera';
import { SLAB_M } from '../mesh/mesh.const';
import type { Vec3 } from '../mesh/mesh.typings';
import { TABLE_WIDTH } from '../stage/lookTable';
import type { Stage } from '../stage/stage';
import { GROUND_FRAGMENT, SHADOW_MAP_SIZE, SKY_FRAGMENT } from './fragmentShaders';
import { BLENDED, createLitMaterial, createStoreyView, type Uniforms } from './storeyView';
import { GROUND_VERTEX, SKY_VERTEX } from './vertexShaders';

const LIGHTING = ['sun', 'sunlight', 'ambient', 'lamplight', 'skyTop', 'skyBottom'] as const;
/** How far the house's shadow shows on the ground, against the radius of the house. */
const GROUND_REACH = 1.7;
/** What open windows and awnings add to the house. */
const OVERHANG_M = 0.7;

function encloseInSphere(points: readonly Vec3[], sphere: THREE.Sphere): void {
  sphere.setFromPoints(points.map((point) => new THREE.Vector3(...point)));
  sphere.radius += OVERHANG_M;
}

/** Draws a stage with three. It holds nothing but GPU objects, so a new context makes a new one. */
export function createHouseScene(stage: Stage) {
  const looks = new THREE.DataTexture(stage.looks.texels, TABLE_WIDTH, stage.looks.rows);
  const shared: Uniforms = {
    looks: { value: looks },
    towardsEye: { value: null },
    shadowTexel: { value: 0 },
    ...Object.fromEntries(LIGHTING.map((name) => [name, { value: null }])),
  };
  const views = stage.house.storeys.map((storey) => createStoreyView(storey, shared));

  const underfoot: Uniforms = { grid: { value: null }, gridBox: { value: null } };
  const ground = new THREE.Mesh(
    new THREE.PlaneGeometry(2, 2).rotateX(-Math.PI / 2),
    createLitMaterial(
      { ...shared, ...underfoot },
      { ...BLENDED, vertexShader: GROUND_VERTEX, fragmentShader: GROUND_FRAGMENT },
    ),
  );
  const sky = new THREE.Mesh(
    new THREE.PlaneGeometry(2, 2),
    new THREE.ShaderMaterial({
      uniforms: shared,
      vertexShader: SKY_VERTEX,
      fragmentShader: SKY_FRAGMENT,
      depthWrite: false,
    }),
  );
  ground.renderOrder = -1;
  sky.renderOrder = 1;
  sky.frustumCulled = ground.frustumCulled = false;

  const sun = new THREE.DirectionalLight();
  sun.castShadow = true;
  sun.shadow.autoUpdate = false;
  sun.shadow.mapSize.setScalar(SHADOW_MAP_SIZE);

  const root = new THREE.Group().add(sun, sun.target, ground, sky, ...views.map((v) => v.group));
  const sphere = new THREE.Sphere();
  let enclosed: unknown = null;
  let looksVersion = -1;

  function placeStoreys() {
    let lowest = Infinity;
    stage.shelves.forEach(({ storey, isShown, elevation, innerHeight }, index) => {
      const { group, uniforms } = views[index]!;
      group.visible = isShown;
      group.position.y = elevation;
      uniforms.innerHeight.value = innerHeight;
      if (stage.repainted.delete(storey.grid)) uniforms.grid.value.needsUpdate = true;
      if (!isShown || elevation > lowest) return;
      lowest = elevation;
      underfoot.grid!.value = uniforms.grid.value;
      underfoot.gridBox!.value = uniforms.gridBox.value;
    });
    ground.position.copy(sphere.center).setY(lowest - SLAB_M);
    ground.scale.setScalar(sphere.radius * GROUND_REACH);
  }

  function placeSun(direction: Vec3, isUp: boolean) {
    const { center, radius } = sphere;
    sun.target.position.copy(center);
    sun.position.fromArray(direction).multiplyScalar(radius).add(center);
    // Under a low sun the house is a thin strip, and a box that hugs it keeps shadows sharp.
    const [x, y, z] = direction;
    const run = Math.hypot(x, z) || 1;
    const top = stage.extent.reduce((most, point) => {
      const along = ((point[0] - center.x) * x + (point[2] - center.z) * z) / run;
      return Math.max(most, Math.abs((point[1] - center.y) * run - along * y) + OVERHANG_M);
    }, 0);
    const box = { left: -radius, right: radius, top, bottom: -top };
    Object.assign(sun.shadow.camera, box, { near: 0, far: (1 + GROUND_REACH) * radius });
    sun.shadow.camera.updateProjectionMatrix();
    // The shaders need a shadow map to exist, even at night when they do not read it.
    sun.shadow.needsUpdate = isUp || !sun.shadow.map;
    shared.shadowTexel!.value = (2 * radius) / SHADOW_MAP_SIZE;
  }

  function placeCamera(camera: THREE.Camera, { eye, focal, centre }: Lens) {
    const { pose, frame } = stage.rig;
    camera.position.fromArray(eye);
    camera.rotation.set(-pose.pitch, pose.yaw, 0, 'YXZ');
    // Android's depth buffer has 16 bits, so the range hugs the house.
    const away = camera.position.distanceTo(sphere.center);
    const near = Math.max(pose.distance / 5, (away - sphere.radius * GROUND_REACH) * 0.8);
    const scale = near / focal;
    camera.projectionMatrix.makePerspective(
      -centre.x * scale,
      (frame.width - centre.x) * scale,
      centre.y * scale,
      (centre.y - frame.height) * scale,
      near,
      away + sphere.radius * GROUND_REACH,
    );
  }

  return {
    root,
    /** Brings the GPU's copy up to date with the stage. */
    sync(camera: THREE.Camera, lens: Lens): void {
      const { lighting, extent } = stage;
      root.visible = lighting !== null && extent.length > 0;
      if (!lighting || !root.visible) return;
      if (enclosed !== extent) encloseInSphere(extent, sphere);
      if (looksVersion !== stage.looks.version) looks.needsUpdate = true;
      enclosed = extent;
      looksVersion = stage.looks.version;
      for (const name of LIGHTING) shared[name]!.value = lighting[name];
      shared.towardsEye!.value = lens.back;
      placeStoreys();
      placeSun(lighting.sun, lighting.sunlight[0] > 0);
      placeCamera(camera, lens);
    },
    dispose(): void {
      const own = [looks, sun, ground.geometry, ground.material, sky.geometry, sky.material];
      for (const item of [...own, ...views.flatMap((view) => view.disposables)]) item.dispose();
    },
  };
}
