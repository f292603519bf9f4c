import { useRef, useState } from 'react';
import type * as z from 'zod';

import { useAction } from '@/hooks/storage/use-action';
import { format } from '@/services/locale';
import { haptics } from '@/services/ui/haptics';
import { changedFields } from '@/src/domain/forms/changed-fields';
import { t } from '@/src/i18n';

export interface Form<Values> {
  values: Values;
  set<Field extends keyof Values>(field: Field, value: Values[Field]): void;
  /** Empty until the first attempt to save, then kept up to date. */
  errors: Partial<Record<keyof Values, string>>;
  /** Why the last save failed. The values are kept. */
  failure: string | null;
  isDirty: boolean;
  isSaving: boolean;
  /** Resolves to whether it saved. A call made during a save does nothing. */
  submit(): Promise<boolean>;
}

interface Resettable<Values> {
  /** Starts again from these values, as if just opened with them and `keep`'s part had then been typed. */
  reset(values: Values, keep?: (current: Values) => Partial<Values>): void;
}

interface FormOptions<Values, Parsed> {
  initial: Values;
  /** Its messages are text keys. */
  schema: z.ZodType<Parsed, Values>;
  /** The record being edited. It is kept as it was when the form opened. */
  stored?: Partial<NoInfer<Parsed>>;
  /** Fields that make sense only as a set: when one has changed, all count as changed. */
  together?: readonly (readonly (keyof NoInfer<Parsed>)[])[];
  /** A last question before saving. */
  confirm?(parsed: Parsed): Promise<boolean>;
  /** An edit writes only `changed`, onto the newest version, so that it cannot undo what another device did meanwhile. */
  save(parsed: Parsed, changed: Partial<Parsed>): Promise<unknown>;
  describeFailure?(error: unknown): string;
}

const NO_ERRORS = {};

function issueText(issue: z.core.$ZodIssue): string {
  const values = Object.entries((issue.code === 'custom' && issue.params) || {});
  const shown = values.map(([name, value]) => [name, typeof value === 'number' ? format.number(value) : value]);
  return (t as (key: string, values: object) => string)(issue.message, Object.fromEntries(shown));
}

function errorsOf<Values>(error: z.ZodError | undefined): Form<Values>['errors'] {
  const firstLast = [...(error?.issues ?? [])].reverse();
  return Object.fromEntries(firstLast.map((issue) => [issue.path[0], issueText(issue)])) as Form<Values>['errors'];
}

export function useForm<Values extends object, Parsed extends object>(
  options: FormOptions<Values, Parsed>,
): Form<Values> & Resettable<Values> {
  const { schema, confirm, save, together, describeFailure } = options;
  const [stored = {}] = useState(options.stored);
  const [initial, setInitial] = useState(options.initial);
  const [values, setValues] = useState(initial);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const saving = useAction((parsed: Parsed) => save(parsed, changedFields(stored, parsed, together)), {
    showsFailureInline: true,
    describeFailure,
  });
  // A quick save is over before the second tap of a double tap.
  const submitted = useRef<Values | null>(null);

  async function submit(): Promise<boolean> {
    if (saving.isBusy || submitted.current === values) return false;
    const parsed = schema.safeParse(values);
    setWasSubmitted(!parsed.success);
    submitted.current = values;
    if (parsed.success && confirm && !(await confirm(parsed.data))) {
      submitted.current = null;
      return false;
    }
    if (parsed.success && (await saving.run(parsed.data))) {
      haptics.saved();
      return true;
    }
    submitted.current = null;
    haptics.refused();
    return false;
  }

  return {
    values,
    set: (field, value) => setValues((current) => ({ ...current, [field]: value })),
    errors: wasSubmitted ? errorsOf<Values>(schema.safeParse(values).error) : NO_ERRORS,
    failure: saving.failure,
    isDirty: JSON.stringify(values) !== JSON.stringify(initial),
    isSaving: saving.isBusy,
    submit,
    reset(fresh, keep) {
      setInitial(fresh);
      setValues((current) => ({ ...fresh, ...keep?.(current) }));
    },
  };
}
