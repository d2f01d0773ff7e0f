import { useZodForm } from '@/components/form/useZodForm';
import { goBack } from '@/components/Screen';
import { useReadRecords, useTeam } from '@/sync/hooks';
import { useSaveRecord } from '@/sync/useSaveRecord';
import { customerFields, type Customer } from '@domain/records/customer';
import { Refusal } from '@domain/Refusal';
import { formatPhone } from '@domain/text/phone';
import { typedPhone } from '@domain/text/typedFields';
import { router } from 'expo-router';
import compact from 'lodash/compact.js';
import difference from 'lodash/difference.js';
import { useMemo, useState } from 'react';
import { z } from 'zod';
import { askAboutDuplicate } from '../askAboutDuplicate';

const schemaFor = (country: string) =>
  z.object({
    name: customerFields.name,
    phoneBoxes: z.array(z.object({ number: typedPhone(country) })),
    email: customerFields.email,
    doNotContact: customerFields.doNotContact,
    ownerId: customerFields.ownerId.optional(),
    tags: customerFields.tags,
    newTags: z.string().transform((typed) => compact(typed.split(',').map((tag) => tag.trim()))),
  });

export type CustomerFormState = ReturnType<typeof useCustomerForm>;

export function useCustomerForm(customer: Customer | undefined) {
  const { country } = useTeam();
  const saveCustomer = useSaveRecord('customer', customer);
  const readRecords = useReadRecords();
  const [opened] = useState(customer);

  const numbers = opened?.phones.length ? opened.phones.map(formatPhone) : [''];
  const defaults = {
    name: opened?.name ?? '',
    phoneBoxes: numbers.map((number) => ({ number })),
    email: opened?.email ?? '',
    doNotContact: opened?.doNotContact ?? false,
    ownerId: opened?.ownerId,
    tags: opened?.tags ?? [],
    newTags: '',
  };

  const schema = useMemo(() => schemaFor(country), [country]);
  return useZodForm(schema, defaults, async ({ phoneBoxes, newTags, tags, ...fields }) => {
    const values = {
      ...fields,
      phones: compact(phoneBoxes.map(({ number }) => number)),
      tags: [...tags, ...newTags],
      distinctFrom: [...(opened?.distinctFrom ?? [])],
    };
    const newPhones = difference(values.phones, opened?.phones ?? []);
    const onDifferent = (other: string) => values.distinctFrom.push(other);
    if (await askAboutDuplicate(readRecords(), newPhones, { onDifferent })) {
      throw new Refusal('conflict', 'Not saved: another customer has this number');
    }
    const id = await saveCustomer(values);
    if (opened) goBack(`/customers/${id}`);
    else router.replace(`/customers/${id}`);
  });
}
