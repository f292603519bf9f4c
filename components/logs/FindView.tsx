import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import { isOneDay, type Search, useSearch } from '@/hooks/logs/use-find';
import { isFiltering, NO_FILTER } from '@/src/domain/logs/filter';
import type { Profile } from '@/src/validators/records';

import { FindControls } from './FindControls';
import { FindStatus } from './FindStatus';
import { LogList } from './LogList';
import { SidePane, useHasSidePane } from './SidePane';

export function FindView({ profile, start }: { profile: Profile; start: Partial<Search> }): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState<Search>({ ...NO_FILTER, ...start });
  // A typed letter is drawn before the search for it starts.
  const found = useSearch(profile, useDeferredValue(search));
  const results = found.status === 'ready' ? found.data : undefined;
  const isBeside = useHasSidePane();
  const change = (changed: Partial<Search>): void => setSearch((current) => ({ ...current, ...changed }));

  const header = (
    <View className="gap-2 px-4 pt-4">
      {!isOneDay(search) && !search.part && <FindControls search={search} onChange={change} />}
      <FindStatus search={search} results={results} onChange={change} />
    </View>
  );
  const isNarrowed = isFiltering(search) || search.lastDay !== undefined;
  const empty = (
    <View className="grow p-4">
      {found.status !== 'ready' ? (
        <Pending state={found} />
      ) : found.data.isOutdated ? null : isNarrowed ? (
        <Notice
          glyph={SearchX}
          title={t('readings.find.none.title')}
          body={t('readings.find.none.body')}
          action={{ label: t('readings.find.clear'), run: () => setSearch(NO_FILTER) }}
        />
      ) : (
        <Notice glyph={SearchX} title={t('readings.empty.title')} body={t('readings.find.nothingLogged')} />
      )}
    </View>
  );
  return (
    <SidePane side={isBeside && header}>
      <LogList
        profile={profile}
        rows={results?.rows}
        loadMore={results?.loadMore}
        isSearch
        scrollKey={isBeside ? search : undefined}
        header={isBeside ? undefined : header}
        empty={empty}
      />
    </SidePane>
  );
}
