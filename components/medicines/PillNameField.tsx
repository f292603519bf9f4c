import Search from 'lucide-react-native/icons/search';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDrugNames } from '@/hooks/medicines/use-drug-names';

interface Props {
  label: string;
  value: string;
  error?: string;
  onChange(name: string, labelRef: string | null): void;
}

export function PillNameField({ onChange, ...field }: Props): ReactNode {
  const { t } = useTranslation();
  const [isTyping, setIsTyping] = useState(false);
  const suggestions = useDrugNames(isTyping ? field.value : '');
  const change = (name: string, labelRef: string | null, isTyped: boolean): void => {
    setIsTyping(isTyped);
    onChange(name, labelRef);
  };
  return (
    <View className="gap-1">
      <TextField
        {...field}
        autoCapitalize="words"
        autoCorrect={false}
        onChangeText={(name) => change(name, null, true)}
      />
      {suggestions.length > 0 && (
        <View role="group" aria-label={t('account.drugSuggestions')} className="rounded-xl border border-divider">
          {suggestions.map(({ name, labelRef }) => (
            <Pressable
              key={name}
              role="button"
              aria-label={name}
              onPress={() => change(name, labelRef, false)}
              className="min-h-11 flex-row items-center gap-2 px-3 py-2 active:opacity-60"
            >
              <Icon glyph={Search} tone="muted" size={16} />
              <Text className="flex-1">{name}</Text>
            </Pressable>
          ))}
        </View>
      )}
    </View>
  );
}
