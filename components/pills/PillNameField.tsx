import type { ReactNode } from 'react';

import { TextField } from '@/components/ui/TextField';

interface Props {
  label: string;
  value: string;
  error?: string;
  onChange(name: string, labelRef: string | null): void;
}

export function PillNameField({ onChange, ...field }: Props): ReactNode {
  return <TextField {...field} autoCapitalize="words" onChangeText={(name) => onChange(name, null)} />;
}
