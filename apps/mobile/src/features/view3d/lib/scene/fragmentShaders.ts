import { FINISH } from '../mesh/mesh.const';
import { HOUSE_VARYINGS } from './vertexShaders';

// Colours are shaded as the theme gives them, in sRGB, so that a floor matches its legend.

export const SHADOW_MAP_SIZE = 1024;

const LIGHT = /* glsl */ `
  uniform highp sampler2DShadow directionalShadowMap[1];
  uniform vec3 sunlight;
  uniform sampler2D grid;
  uniform vec4 gridBox;

  vec4 readGrid(vec2 place) {
    return textureLod(grid, (place - gridBox.xy) / gridBox.zw, 0.0);
  }

  float readSun(vec3 at, float softness) {
    if (sunlight.r == 0.0 || any(greaterThan(abs(at - 0.5), vec3(0.495)))) return 1.0;
    vec3 across = vec3(1.0, 0.4, 0.0) * softness / ${SHADOW_MAP_SIZE}.0;
    vec3 down = vec3(-across.y, across.x, 0.0);
    at.z -= 0.0003;
    return 0.25 * (
      textureLod(directionalShadowMap[0], at + across, 0.0) +
      textureLod(directionalShadowMap[0], at - across, 0.0) +
      textureLod(directionalShadowMap[0], at + down, 0.0) +
      textureLod(directionalShadowMap[0], at - down, 0.0)
    );
  }
`;

export const DEPTH_FRAGMENT = 'void main() { gl_FragColor = vec4(1.0); }';

export const SOLID_FRAGMENT = /* glsl */ `
  ${HOUSE_VARYINGS}
  ${LIGHT}
  uniform vec3 sun;
  uniform vec3 ambient;
  uniform vec3 towardsEye;
  uniform float lamplight;

  /** Lines at whole numbers, which fade before they can shimmer. */
  float lines(float at, float width, float pixel) {
    float gap = abs(fract(at + 0.5) - 0.5);
    return (1.0 - smoothstep(width - pixel, width + pixel, gap)) * (1.0 - smoothstep(0.2, 0.5, pixel));
  }

  float getGrain(vec3 n, float pixel) {
    vec3 p = vPosition;
    if (vFinish == ${FINISH.planks}) {
      float row = floor(p.z / 0.24);
      float board = floor(p.x / 1.6 + row * 0.37);
      float tone = fract(sin(row * 12.9 + board * 78.2) * 437.5) - 0.5;
      return 1.0 + 0.035 * tone - 0.045 * lines(p.z / 0.24, 0.02, pixel / 0.24);
    }
    if (vFinish == ${FINISH.tiles}) {
      vec2 tile = p.xz / 0.6;
      return 1.0 - 0.07 * max(lines(tile.x, 0.012, pixel / 0.6), lines(tile.y, 0.012, pixel / 0.6));
    }
    if (vFinish == ${FINISH.slats}) return 1.0 - 0.16 * lines(p.y / 0.16, 0.1, pixel / 0.16);
    if (vFinish == ${FINISH.folds} && length(n.xz) > 0.0) {
      return 1.0 + 0.07 * sin(dot(p.xz, normalize(vec2(-n.z, n.x))) * 28.0);
    }
    return 1.0;
  }

  void main() {
    vec3 n = normalize(vNormal);
    float pixel = 0.5 * length(fwidth(vPosition));
    vec3 base = vPaint.rgb;
    float diagonal = (vPosition.x + vPosition.y + vPosition.z) / 0.36;
    float stripe = lines(diagonal, 0.12, pixel / 0.36);
    base = mix(base * getGrain(n, pixel), mix(base, vec3(0.5), 0.16 * stripe), vState.z);

    vec4 cell = readGrid(vPosition.xz + n.xz * 0.16);
    float low = exp(-max(vPosition.y, 0.0) * (n.y > 0.5 ? 12.0 : 1.6));
    float open = 1.0 - (1.0 - cell.a) * low * 0.46;
    // A fill light from the camera's left tells the faces of a corner apart, also at night.
    float form = 0.91 + 0.09 * n.y + 0.09 * dot(n.xz, vec2(-towardsEye.z, towardsEye.x));
    float facing = smoothstep(0.0, 0.3, dot(n, sun));
    float direct = facing > 0.0 ? facing * readSun(vInSunMap, 1.0) : 0.0;
    vec3 color = base * (ambient * form + sunlight * direct) * open;

    if (vFinish != ${FINISH.cap}) {
      // A floor takes little of a lamp's colour, so that its own tint still tells.
      float isFloor = step(0.5, n.y) * step(vPosition.y, 0.01);
      float height = 1.0 - 0.5 * smoothstep(1.2, 3.0, vPosition.y);
      vec3 lamps = cell.rgb * lamplight * height * open;
      float level = max(lamps.r, max(lamps.g, lamps.b));
      vec3 onFloor = base * level * 0.7 + lamps * (0.1 + 0.62 * level);
      color += mix(lamps * (base * 0.9 + 0.36), onFloor, isFloor);
    }
    gl_FragColor = vec4(mix(color, base * (0.08 + form), vState.y), 1.0);
  }
`;

/** Its colours are premultiplied, so that a halo can add light without hiding anything. */
export const SHEER_FRAGMENT = /* glsl */ `
  ${HOUSE_VARYINGS}
  ${LIGHT}
  uniform float lamplight;

  void main() {
    vec2 at = vNormal.xy;
    float pixel = length(fwidth(at)) * 0.6;
    float reach = length(at);
    float cover = 1.0;
    vec3 color = vPaint.rgb;

    if (vFinish == ${FINISH.halo}) {
      float halo = pow(max(0.0, 1.0 - reach), 2.6) * vPaint.a * (0.5 + 0.5 * lamplight);
      gl_FragColor = vec4(color * halo, halo * (1.0 - 0.7 * lamplight));
      return;
    }
    if (vFinish == ${FINISH.rings}) {
      float ring = abs(fract(reach * 3.2 + 0.5) - 0.5) / 3.2;
      float line = 1.0 - smoothstep(0.022 - pixel, 0.022 + pixel, ring);
      cover = max(line, 0.3) * (1.0 - smoothstep(0.3, 1.15, reach)) * step(reach, 0.98);
    } else if (vFinish == ${FINISH.waves}) {
      float x = at.x + 0.09 * sin(at.y * 5.5);
      float gap = abs(x - 0.46 * clamp(floor(x / 0.46 + 0.5), -1.0, 1.0));
      cover = (1.0 - smoothstep(0.07 - pixel, 0.07 + pixel, gap)) * (1.0 - smoothstep(0.45, 1.0, abs(at.y)));
    } else {
      vec2 aside = vNormal.xz * 0.4;
      vec3 lamps = max(readGrid(vPosition.xz + aside).rgb, readGrid(vPosition.xz - aside).rgb);
      color += lamps * lamplight * 0.2 * (1.0 - vState.y);
      color *= 1.0 - 0.3 * vState.z * step(0.6, fract((vPosition.x + vPosition.y + vPosition.z) / 0.36));
    }
    gl_FragColor = vec4(color, 1.0) * cover * vPaint.a;
  }
`;

export const GROUND_FRAGMENT = /* glsl */ `
  ${LIGHT}
  varying vec3 vInSunMap;
  varying vec2 vCorner;
  varying vec2 vPlace;

  void main() {
    float fade = 1.0 - smoothstep(0.25, 1.0, length(vCorner));
    float shadow = (1.0 - readSun(vInSunMap, 2.0)) * min(sunlight.r, 0.24) * 0.5 * fade;
    float dark = shadow + (1.0 - readGrid(vPlace).a) * 0.4;
    gl_FragColor = vec4(vec3(0.12, 0.09, 0.1), 1.0) * dark;
  }
`;

export const SKY_FRAGMENT = /* glsl */ `
  uniform vec3 skyTop;
  uniform vec3 skyBottom;
  varying float vHeight;

  void main() {
    // Half a step of noise keeps a dark gradient from banding.
    float noise = fract(52.98 * fract(dot(gl_FragCoord.xy, vec2(0.0671, 0.00584)))) - 0.5;
    gl_FragColor = vec4(mix(skyBottom, skyTop, vHeight) + noise / 255.0, 1.0);
  }
`;
