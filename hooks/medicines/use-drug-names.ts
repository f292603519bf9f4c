import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { useAccount } from '@/hooks/account/use-account';
import { Api } from '@/services/api/client';
import { defaultServer } from '@/services/api/default-server';
import { drugCache } from '@/services/medicines/drug-cache';
import { type Drug, DRUG_PREFIX_LENGTH } from '@/src/validators/api';

const MAX_SUGGESTIONS = 5;

/** Medicines with a word that starts as `typed` does. With no server and nothing cached, there are none. */
export function useDrugNames(typed: string): Drug[] {
  const server = useAccount()?.server ?? defaultServer();
  const [{ client, restored }] = useState(drugCache);
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => void restored.then(() => setIsRestored(true)), [restored]);

  const wanted = typed.trim().toLowerCase();
  const prefix = wanted.slice(0, DRUG_PREFIX_LENGTH);
  const { data = [] } = useQuery(
    {
      queryKey: ['drugs', server, prefix],
      queryFn: () => new Api(server).findDrugs(prefix),
      enabled: isRestored && server !== '' && prefix.length === DRUG_PREFIX_LENGTH,
    },
    client,
  );
  return data.filter(({ name }) => ` ${name.toLowerCase()}`.includes(` ${wanted}`)).slice(0, MAX_SUGGESTIONS);
}
