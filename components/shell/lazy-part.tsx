import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Pending } from '@/components/ui/Pending';
import { Screen } from '@/components/ui/Screen';
import { type LazyCode, useLazyCode } from '@/hooks/shell/use-lazy-code';

/** `Waiting` for a component that is a whole screen. */
export const PendingScreen: typeof Pending = ({ state }) => {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <Pending state={state} />
    </Screen>
  );
};

/** `Waiting` for a sheet: the screen beneath stays in view unless the load fails. */
export const PendingSheet: typeof Pending = ({ state }) => state.status === 'error' && <PendingScreen state={state} />;

/** A component of a lazy module. `Waiting` stands in until its code is there. */
export function lazyPart<Module, Name extends keyof Module>(
  code: LazyCode<Module>,
  name: Name,
  Waiting = Pending,
): Module[Name] {
  return function LazyPart(props: object): ReactNode {
    const module = useLazyCode(code);
    if (module.status !== 'ready') return <Waiting state={module} />;
    const Part = module.data[name] as ComponentType;
    return <Part {...props} />;
  } as Module[Name];
}
