import { CUT, FINISH, MOVE, OUTER_WALL_LOW_M } from '../mesh/mesh.const';
import { TABLE_WIDTH } from '../stage/lookTable';

/** Reads a vertex's look, and moves it as its door, cover or wall has moved. */
const PLACE = /* glsl */ `
  uniform sampler2D looks;
  uniform vec3 towardsEye;
  uniform float storeyHeight;
  uniform float innerHeight;
  attribute vec4 tag;
  attribute vec2 outward;
  attribute vec4 move;

  const vec4 NOWHERE = vec4(2.0, 2.0, 2.0, 1.0);

  struct Placed { vec3 position; vec3 normal; vec4 paint; vec4 state; bool isGone; };

  float getWallHeight() {
    if (int(tag.w) == ${CUT.inner}) return innerHeight;
    // From overhead every wall would lean over something, so all of them drop.
    float facing = dot(outward, towardsEye.xz) + smoothstep(0.96, 0.99, towardsEye.y);
    float full = int(tag.w) == ${CUT.screen} ? innerHeight : storeyHeight;
    return mix(full, ${OUTER_WALL_LOW_M}, smoothstep(-0.06, 0.06, facing));
  }

  Placed place() {
    int texel = int(tag.x) * 2;
    ivec2 at = ivec2(texel % ${TABLE_WIDTH}, texel / ${TABLE_WIDTH});
    Placed p = Placed(
      position, normal, texelFetch(looks, at, 0), texelFetch(looks, at + ivec2(1, 0), 0), false
    );
    if (int(move.w) == ${MOVE.swing}) {
      float angle = move.z * p.state.x;
      mat2 turn = mat2(cos(angle), sin(angle), -sin(angle), cos(angle));
      p.position.xz = move.xy + turn * (position.xz - move.xy);
      p.normal.xz = turn * normal.xz;
    } else if (int(move.w) == ${MOVE.slide}) {
      p.position += move.xyz * p.state.x;
    }
    if (int(tag.w) != ${CUT.never}) {
      float height = mix(getWallHeight(), storeyHeight, p.state.w);
      p.isGone = tag.z >= height;
      p.position.y = min(p.position.y, height);
    }
    return p;
  }
`;

export const DEPTH_VERTEX = /* glsl */ `
  ${PLACE}
  void main() {
    Placed p = place();
    bool casts = !p.isGone && int(tag.y) != ${FINISH.hanging};
    gl_Position = casts ? projectionMatrix * modelViewMatrix * vec4(p.position, 1.0) : NOWHERE;
  }
`;

export const HOUSE_VARYINGS = /* glsl */ `
  varying vec3 vPosition;
  varying vec3 vNormal;
  varying vec3 vInSunMap;
  flat varying vec4 vPaint;
  flat varying vec4 vState;
  flat varying int vFinish;
`;

export const HOUSE_VERTEX = /* glsl */ `
  ${PLACE}
  ${HOUSE_VARYINGS}
  uniform mat4 directionalShadowMatrix[1];
  uniform float shadowTexel;

  void main() {
    Placed p = place();
    vPosition = p.position;
    vNormal = p.normal;
    vPaint = p.paint;
    vState = p.state;
    vFinish = int(tag.y);
    // Looking the shadow up a little off the surface keeps it from shading itself.
    vec4 lifted = modelMatrix * vec4(p.position + p.normal * shadowTexel * 2.5, 1.0);
    vInSunMap = (directionalShadowMatrix[0] * lifted).xyz;

    vec4 seen = modelViewMatrix * vec4(p.position, 1.0);
    if (int(move.w) == ${MOVE.sprite}) seen.xy += normal.xy * move.x;
    bool isUnseen = vFinish >= ${FINISH.halo} && p.paint.a == 0.0;
    gl_Position = p.isGone || isUnseen ? NOWHERE : projectionMatrix * seen;
  }
`;

export const GROUND_VERTEX = /* glsl */ `
  uniform mat4 directionalShadowMatrix[1];
  varying vec3 vInSunMap;
  varying vec2 vCorner;
  varying vec2 vPlace;

  void main() {
    vec4 world = modelMatrix * vec4(position, 1.0);
    vCorner = position.xz;
    vPlace = world.xz;
    vInSunMap = (directionalShadowMatrix[0] * world).xyz;
    gl_Position = projectionMatrix * viewMatrix * world;
  }
`;

export const SKY_VERTEX = /* glsl */ `
  varying float vHeight;

  void main() {
    vHeight = position.y * 0.5 + 0.5;
    gl_Position = vec4(position.xy, 1.0, 1.0);
  }
`;
