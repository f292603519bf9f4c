export const HEADER_KEY = 'header';
const UNSEEN_ROW_HEIGHT = 80;

/** Where each row of a list lies in a browser, added up from the heights of those that have been drawn. */
export class RowPositions {
  private readonly heights = new Map<string | undefined, number>();
  private known?: { items: readonly unknown[]; ends: number[] };

  private readonly observer = new ResizeObserver((entries) => {
    for (const { target, contentRect } of entries) {
      // A covered screen has no size.
      if (contentRect.width > 0) this.heights.set((target as HTMLElement).dataset.key, contentRect.height);
    }
    this.known = undefined;
  });

  /** A ref for an element whose `data-key` names its row. */
  readonly measure = (element: HTMLDivElement): (() => void) => {
    this.observer.observe(element);
    return () => this.observer.unobserve(element);
  };

  /** The header counts as part of the first row. */
  of<Item>(
    items: readonly Item[],
    keyOf: (item: Item) => string,
    index: number,
  ): { index: number; offset: number; length: number } {
    if (this.known?.items !== items) {
      let end = this.heights.get(HEADER_KEY) ?? 0;
      this.known = { items, ends: items.map((item) => (end += this.heights.get(keyOf(item)) ?? UNSEEN_ROW_HEIGHT)) };
    }
    const offset = this.known.ends[index - 1] ?? 0;
    return { index, offset, length: this.known.ends[index] - offset };
  }
}
