import { type ComponentType, memo, type ReactNode, useLayoutEffect, useState } from 'react';

type Handler = (...args: unknown[]) => unknown;

/** Stands in for a control's `on…` props with functions that never change, and call the newest ones. */
class Relay {
  private newest: Record<string, unknown> = {};
  private readonly standIns: Record<string, Handler> = {};

  follow(props: object): void {
    this.newest = props as Record<string, unknown>;
  }

  steady<Props extends object>(props: Props): Props {
    const steady = { ...props } as Record<string, unknown>;
    for (const name in steady) {
      if (!name.startsWith('on') || typeof steady[name] !== 'function') continue;
      steady[name] = this.standIns[name] ??= (...args) => (this.newest[name] as Handler | undefined)?.(...args);
    }
    return steady as Props;
  }
}

/** Like `memo`, but a new handler is no reason to draw again. A form makes new ones for every field at each key press. */
export function memoControl<Props extends object>(Control: ComponentType<Props>): (props: Props) => ReactNode {
  const Memoized = memo(Control) as ComponentType<Props>;
  return function SteadyControl(props) {
    const [relay] = useState(() => new Relay());
    useLayoutEffect(() => relay.follow(props));
    return <Memoized {...relay.steady(props)} />;
  };
}
