import { FormSheet } from '@/components/form/FormSheet';
import { useZodForm } from '@/components/form/useZodForm';
import { Notice } from '@/components/Notice';
import { openSheet } from '@/components/overlays';
import { toast } from '@/components/toast';
import { useReadRecords, useSync } from '@/sync/hooks';
import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { z } from 'zod';
import { mendableFields, mendedEdit } from '../mending';
import { resend, type RefusedChange } from '../refusedChanges';
import { MendField } from './MendField';

// The record's own rules check the values, when the change is saved again.
const anyValues: z.ZodType<FieldValues, FieldValues> = z.looseObject({});

export const openMendSheet = (refused: RefusedChange) =>
  openSheet((close) => <MendSheet refused={refused} onClose={close} />);

function MendSheet({ refused, onClose }: { refused: RefusedChange; onClose(): void }) {
  const { change, refusal } = refused;
  const sync = useSync();
  const readRecords = useReadRecords();
  const [fields] = useState(() => mendableFields(readRecords(), refused));
  const form = useZodForm(
    anyValues,
    Object.fromEntries(fields.map(({ field, initial }) => [field, initial])),
    async (values) => {
      await resend(sync, refused, mendedEdit(readRecords(), change, fields, values));
      onClose();
      toast.success('Change saved');
    },
  );
  return (
    <FormSheet title="Fix this change" saveLabel="Save and resend" form={form} onClose={onClose}>
      <Notice tone="orange" title={refusal.message} />
      {fields.map((mendable) => (
        <MendField key={mendable.field} form={form} change={change} {...mendable} />
      ))}
    </FormSheet>
  );
}
