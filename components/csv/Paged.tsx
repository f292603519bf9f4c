import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';

interface Props<Item> {
  items: readonly Item[];
  /** How many are shown at first. */
  first: number;
  children(item: Item, at: number): ReactNode;
}

const PAGE = 50;

/** The start of a list, with a button for more until all of it is in sight. */
export function Paged<Item>({ items, first, children }: Props<Item>): ReactNode {
  const { t } = useTranslation();
  const [more, setMore] = useState(0);
  return (
    <>
      {items.slice(0, first + more).map(children)}
      {items.length > first + more && (
        <Button kind="quiet" label={t('csv.import.showMore')} onPress={() => setMore(2 * more + PAGE)} />
      )}
    </>
  );
}
