import { useSignal } from '@/hooks/storage/use-signal';
import { createSignal } from '@/services/signal';

const STANDARD_FONT_PX = 16;
const currentScale = (): number => parseFloat(getComputedStyle(document.documentElement).fontSize) / STANDARD_FONT_PX;

// Asking while a screen renders would make the browser work out its styles once more, so a box of one rem is watched.
const textScale = createSignal(currentScale());
const oneRem = document.body.appendChild(document.createElement('div'));
oneRem.style.cssText = 'position: absolute; width: 1rem';
new ResizeObserver(() => textScale.set(currentScale())).observe(oneRem);

export const useTextScale = (): number => useSignal(textScale);
