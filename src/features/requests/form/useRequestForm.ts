import { useZodForm } from '@/components/form/useZodForm';
import { goBack } from '@/components/Screen';
import { askAboutDuplicate } from '@/features/customers/askAboutDuplicate';
import { useServices } from '@/services/AppServices';
import { haptics } from '@/services/haptics';
import { useMe, useReadRecords, useSave, useTeam } from '@/sync/hooks';
import { isLead } from '@domain/access';
import { text } from '@domain/fields';
import { LIMITS } from '@domain/limits';
import { requestFields, type CustomerRequest } from '@domain/records/request';
import { Refusal } from '@domain/Refusal';
import type { Edit } from '@domain/sync/change';
import { edits } from '@domain/sync/edits';
import { typedAmount, typedNumber, typedPhone } from '@domain/text/typedFields';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { z } from 'zod';

const schemaFor = (country: string) =>
  z
    .object(requestFields)
    .pick({
      transactionType: true,
      side: true,
      propertyType: true,
      currency: true,
      targetArea: true,
      source: true,
      sourceId: true,
      campaignId: true,
      listingId: true,
      assigneeId: true,
      description: true,
    })
    .extend({
      /** Null while the customer is a new one, named by the two fields below. */
      customerId: z.string().nullable(),
      customerName: text(LIMITS.name),
      customerPhone: typedPhone(country),
      budgetMin: typedAmount,
      budgetMax: typedAmount,
      minRooms: typedNumber,
      minAreaM2: typedNumber,
      keepsAccess: z.boolean(),
    })
    .refine(({ customerId, customerName }) => customerId ?? customerName, {
      path: ['customerName'],
      error: 'Customer required',
      when: () => true,
    });

export type RequestFormState = ReturnType<typeof useRequestForm>;

const asTyped = (value: number | null | undefined) => String(value ?? '');

/** Edits `request` or, with none, logs a new one that starts from `preset`. */
export function useRequestForm(
  request: CustomerRequest | undefined,
  preset: Partial<CustomerRequest> = {},
) {
  const me = useMe();
  const team = useTeam();
  const save = useSave();
  const readRecords = useReadRecords();
  const { newId } = useServices();
  const [opened] = useState(request);
  const start = opened ?? preset;

  const defaults = {
    customerId: start.customerId ?? null,
    customerName: '',
    customerPhone: '',
    transactionType: start.transactionType,
    side: start.side ?? 'seeking',
    propertyType: start.propertyType,
    budgetMin: asTyped(start.budgetMin),
    budgetMax: asTyped(start.budgetMax),
    currency: start.currency ?? team.currency,
    targetArea: start.targetArea ?? '',
    minRooms: asTyped(start.minRooms),
    minAreaM2: asTyped(start.minAreaM2),
    source: start.source,
    sourceId: start.sourceId ?? null,
    campaignId: start.campaignId ?? null,
    listingId: start.listingId ?? null,
    assigneeId: start.assigneeId ?? me.id,
    keepsAccess: true,
    description: start.description ?? '',
  };

  const schema = useMemo(() => schemaFor(team.country), [team.country]);
  return useZodForm(
    schema,
    defaults,
    async ({ customerId: pickedId, customerName, customerPhone, keepsAccess, ...fields }) => {
      const changes: Edit[] = [];
      const phones = customerPhone ? [customerPhone] : [];
      const distinctFrom: string[] = [];
      const existing = pickedId
        ? undefined
        : await askAboutDuplicate(readRecords(), phones, {
            mayUse: true,
            onDifferent: (other) => distinctFrom.push(other),
          });
      if (existing === 'undecided')
        throw new Refusal('conflict', 'Another customer has this number', 'customerPhone');

      const values = { ...fields, customerId: pickedId ?? existing?.id ?? newId() };
      if (!pickedId && !existing)
        changes.push(
          edits.create('customer', values.customerId, { name: customerName, phones, distinctFrom }),
        );

      const handsOver = (opened?.assigneeId ?? me.id) === me.id && values.assigneeId !== me.id;
      const keptBy = handsOver && keepsAccess && !isLead(me) ? [me.id] : [];
      const id = opened?.id ?? newId();
      if (opened)
        changes.push(
          ...edits.changedSince('request', opened, {
            ...values,
            sharedWith: [...opened.sharedWith, ...keptBy],
          }),
        );
      else changes.push(edits.create('request', id, { ...values, sharedWith: keptBy }));

      await save(...changes);
      haptics.success();
      if (handsOver && !keepsAccess) router.replace('/requests');
      else if (opened) goBack(`/requests/${id}`);
      else router.replace(`/requests/${id}`);
    },
  );
}
