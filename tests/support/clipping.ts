import { expect, type Locator } from '@playwright/test';

/** Doubles every text now in a part of the page, as a phone's largest setting would. */
export function doubleText(root: Locator): Promise<void> {
  return root.evaluate((element) => {
    const texts = [
      ...element.querySelectorAll<HTMLElement>('[dir]:not([aria-hidden], [data-big])'),
    ];
    const sizes = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      return { fontSize: `calc(2 * ${fontSize})`, lineHeight: `calc(2 * ${lineHeight})` };
    });
    texts.forEach((text, index) => {
      Object.assign(text.style, sizes[index]);
      text.dataset.big = '';
    });
  });
}

/** Fails on any text that is cut short, or that sticks out of its control or of the window. */
export async function expectUnclipped(root: Locator): Promise<void> {
  const findClipped = () =>
    root.evaluate((element) =>
      [...element.querySelectorAll('[dir]:not([aria-hidden], input)')]
        .filter((text) => {
          const box = text.getBoundingClientRect();
          const frame = (text.closest('[aria-label]') ?? element).getBoundingClientRect();
          return (
            text.scrollWidth > text.clientWidth + 1 ||
            box.left < frame.left - 1 ||
            box.right > Math.min(frame.right, innerWidth) + 1
          );
        })
        .map((text) => text.textContent),
    );
  await expect.poll(findClipped, { message: 'clipped text' }).toEqual([]);
}
