/** A release's records of one kind, less what the upgrade of medicines moves. medicines/upgrade.test.ts follows that. */
export const keptByUpgrade = (kind: string, records) =>
  records
    .filter(({ pillId, deleted }) => kind !== 'reminders' || deleted || !pillId)
    .map(({ formerLabels: _labels, formerSchedules: _schedules, pillLabels: _ticks, sourceId, ...record }) => {
      if (kind !== 'reminders') return sourceId && !record.deleted ? { ...record, pillId: sourceId } : record;
      const { pillId: _pillId, followUp: _followUp, ...reminder } = record;
      return reminder;
    });

export const isMadeByUpgrade = (record) => 'change' in record || record.source === 'tick';
