import {
  createContext,
  type FocusEventHandler,
  type KeyboardEvent,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { FlatList, type FlatListProps, InteractionManager } from 'react-native';

import type { ListProps } from './List';
import { HEADER_KEY, RowPositions } from './row-positions';

/** Fewer than on a phone, because a browser styles every held row again whenever a dialog opens or closes. */
const SCREENS_HELD = 2;

// Without a deadline, FlatList draws its next rows when the browser is idle, which after a scroll can be seconds away.
InteractionManager.setDeadline(50);

const Owner = createContext<{ positions: RowPositions; lastIndex: number; onEndReached?(): void } | null>(null);

interface CellProps {
  cellKey: string;
  index?: number;
  onFocusCapture?: FocusEventHandler;
  children: ReactNode;
}

function Cell({ cellKey, index, onFocusCapture, children }: CellProps): ReactNode {
  const owner = use(Owner);
  // FlatList misses its end when the last row is drawn after the scrolling has stopped.
  const isAtEnd = owner?.onEndReached !== undefined && index === owner.lastIndex;
  const reachEnd = useEffectEvent(() => owner?.onEndReached?.());
  useEffect(() => {
    if (isAtEnd) reachEnd();
  }, [isAtEnd]);
  const positions = owner?.positions;
  const attach = useCallback(
    (element: HTMLDivElement) => {
      const stopMeasuring = positions?.measure(element);
      return () => {
        stopMeasuring?.();
        // The list takes the focus from a row that goes, or the keys would stop scrolling it.
        if (element.contains(document.activeElement))
          element.closest<HTMLElement>('[tabindex]')?.focus({ preventScroll: true });
      };
    },
    [positions],
  );
  return (
    <div ref={attach} data-key={cellKey} onFocusCapture={onFocusCapture} className="flex flex-col">
      {children}
    </div>
  );
}

/**
 * The browser's own Home and End glide to where the end was, and stop short when rows are measured or loaded on the way.
 * These jump, and End stays with the end as it moves, until the person does anything else.
 */
function useHomeAndEnd(): object {
  const heldAtEnd = useRef<HTMLElement>(null);
  const letGo = (): void => void (heldAtEnd.current = null);
  function toEnd(): void {
    if (heldAtEnd.current) heldAtEnd.current.scrollTop = heldAtEnd.current.scrollHeight;
  }
  function onKeyDown(event: KeyboardEvent<HTMLElement>): void {
    const { key, currentTarget: list } = event;
    letGo();
    if ((key !== 'Home' && key !== 'End') || (event.target as Element).closest('input, textarea, dialog')) return;
    event.preventDefault();
    list.focus({ preventScroll: true });
    if (key === 'Home') list.scrollTop = 0;
    else heldAtEnd.current = list;
    toEnd();
  }
  return { onKeyDown, onContentSizeChange: toEnd, onWheel: letGo, onPointerDown: letGo, onBlur: letGo };
}

/**
 * A browser does not tell FlatList when a row has only moved. Its own positions then have gaps, and when the edge of
 * its window falls in one it draws every row there is.
 */
export function List<Item>({ ListHeaderComponent: header, onEndReached, ...props }: ListProps<Item>): ReactNode {
  const [positions] = useState(() => new RowPositions());
  const homeAndEnd = useHomeAndEnd();
  return (
    <Owner value={{ positions, lastIndex: props.data.length - 1, onEndReached }}>
      <FlatList
        tabIndex={-1}
        windowSize={SCREENS_HELD}
        ListHeaderComponent={<Cell cellKey={HEADER_KEY}>{header}</Cell>}
        CellRendererComponent={Cell as FlatListProps<Item>['CellRendererComponent']}
        getItemLayout={(_data, index) => positions.of(props.data, props.keyExtractor, index)}
        {...homeAndEnd}
        {...props}
      />
    </Owner>
  );
}
