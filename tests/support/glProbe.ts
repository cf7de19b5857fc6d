import type { Page } from '@playwright/test';

/** What a page has asked of WebGL since it loaded. */
export interface GlCounts {
  /** The draw calls of each animation frame that drew, and the milliseconds its callback took. */
  frames: { draws: number; ms: number }[];
  /** Vertex and index buffers filled. */
  uploads: number;
  /** Shader programs linked. */
  links: number;
  /** Contexts that are not lost. */
  contexts: number;
  /** Buffers, textures, programs and the like that those contexts hold. */
  objects: number;
}

type Probed = typeof globalThis & { readGl(): GlCounts };

function installProbe() {
  type Method = (this: WebGL2RenderingContext, ...args: unknown[]) => unknown;
  const methods = WebGL2RenderingContext.prototype as unknown as Record<string, Method>;
  const counts = { frames: [] as GlCounts['frames'], uploads: 0, links: 0 };
  const held = new Map<WebGL2RenderingContext, number>();
  let draws = 0;

  function watch(name: string, note: (gl: WebGL2RenderingContext) => unknown) {
    const original = methods[name]!;
    methods[name] = function (...args) {
      note(this);
      return original.apply(this, args);
    };
  }
  function dropLost() {
    for (const gl of held.keys()) if (gl.isContextLost()) held.delete(gl);
  }
  for (const name of ['drawArrays', 'drawElements']) {
    watch(name, () => draws++);
    watch(`${name}Instanced`, () => draws++);
  }
  watch('bufferData', () => counts.uploads++);
  watch('bufferSubData', () => counts.uploads++);
  watch('linkProgram', () => counts.links++);
  for (const kind of [
    'Buffer',
    'Texture',
    'Program',
    'Framebuffer',
    'Renderbuffer',
    'VertexArray',
  ]) {
    watch(`create${kind}`, (gl) => held.set(gl, (held.get(gl) ?? 0) + 1));
    watch(`delete${kind}`, (gl) => held.set(gl, (held.get(gl) ?? 0) - 1));
  }

  const request = window.requestAnimationFrame.bind(window);
  window.requestAnimationFrame = (callback) =>
    request((time) => {
      const start = performance.now();
      draws = 0;
      callback(time);
      if (draws > 0) counts.frames.push({ draws, ms: performance.now() - start });
    });

  (globalThis as Probed).readGl = () => {
    dropLost();
    const objects = [...held.values()].reduce((sum, count) => sum + count, 0);
    return { ...counts, contexts: held.size, objects };
  };
}

/** Call it before the page loads, and after its clock is set, which replaces animation frames. */
export async function probeGl(page: Page): Promise<void> {
  await page.addInitScript(installProbe);
}

export const readGl = (page: Page) => page.evaluate(() => (globalThis as Probed).readGl());

/** Waits until something has been drawn and the drawing has stopped. */
export async function waitForStill(page: Page, framesBefore = 0): Promise<GlCounts> {
  let last = -1;
  for (;;) {
    // A slow frame blocks the page, so quiet counts only between frames that the page did get.
    await page.waitForTimeout(250);
    await page.evaluate(
      () => new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done))),
    );
    const counts = await readGl(page);
    if (counts.frames.length > framesBefore && counts.frames.length === last) return counts;
    last = counts.frames.length;
  }
}
