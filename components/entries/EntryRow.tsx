import FlaskConical from 'lucide-react-native/icons/flask-conical';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Weight from 'lucide-react-native/icons/weight';
import { memo, type ReactNode } from 'react';

import { QuietRow } from '@/components/logs/QuietRow';
import { openEntryEditor } from '@/hooks/logs/open-editors';
import { useFormat } from '@/hooks/ui/use-format';
import { wallTimeOf } from '@/src/domain/time/wall-clock';
import { entryName } from '@/src/i18n/entries/entry-text';
import type { LogEntry, Profile } from '@/src/validators/records';

interface Props {
  entry: LogEntry;
  profile: Profile;
  showsWholeNote: boolean;
}

export const EntryRow = memo(function EntryRow({ entry, profile, showsWholeNote }: Props): ReactNode {
  return (
    <QuietRow
      testID="entry"
      glyph={entry.a1c ? FlaskConical : entry.weightKg === null ? NotebookPen : Weight}
      title={entryName(entry, profile.weightSystem, useFormat())}
      wallTime={wallTimeOf(entry)}
      note={entry.note}
      showsWholeNote={showsWholeNote}
      onPress={() => openEntryEditor({ profileId: profile.id, id: entry.id })}
    />
  );
});
