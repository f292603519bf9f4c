import type { Page } from '@playwright/test';

/** The picture's size, and how many of its pixels have this exact colour. */
export const inspectPicture = (page: Page, uri: string, color: string) =>
  page.evaluate(
    async ([source, hex]) => {
      const image = Object.assign(new Image(), { src: source });
      await image.decode();
      const { width, height } = image;
      const context = new OffscreenCanvas(width, height).getContext('2d')!;
      context.drawImage(image, 0, 0);
      const pixels = new DataView(context.getImageData(0, 0, width, height).data.buffer);
      const wanted = parseInt(`${hex.slice(1)}ff`, 16);
      const rows: number[] = [];
      for (let at = 0; at < width * height; at += 1) if (pixels.getUint32(at * 4) === wanted) rows.push(at / width);
      return { width, height, matching: rows.length, lowestMatch: rows.at(-1) ?? 0 };
    },
    [uri, color],
  );
