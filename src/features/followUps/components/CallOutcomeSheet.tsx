import { ChoiceField, PickerField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/services/AppServices';
import { haptics } from '@/services/haptics';
import { useSave } from '@/sync/hooks';
import { optionsFrom } from '@/utils/options';
import type { Customer } from '@domain/records/customer';
import { CALL_OUTCOMES } from '@domain/records/note';
import { isOpen, type CustomerRequest } from '@domain/records/request';
import { CALL_LABELS } from '@domain/requests/calls';
import { describeRequest } from '@domain/requests/describeRequest';
import { edits } from '@domain/sync/edits';
import { useController, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { inDays } from '../followUpDays';
import { followUpState } from '../followUpState';
import { FollowUpInput } from './FollowUpInput';

const schema = z.object({
  callOutcome: z.enum(CALL_OUTCOMES, 'Choose how it went'),
  text: z.string().trim(),
  requestId: z.string().optional(),
  /** Absent until the user picks a day themselves. */
  followUpAt: z.string().nullish(),
});
type Values = z.infer<typeof schema>;

interface Props {
  customer: Customer;
  /** What the call may have been about. With none, it is logged on the customer. */
  requests: readonly CustomerRequest[];
  onClose(): void;
}

export function CallOutcomeSheet({ customer, requests, onClose }: Props) {
  const save = useSave();
  const { newId } = useServices();
  const now = useNow();

  /** A call answers the follow-up that was due, and one that failed asks for another. */
  function nextStep({ requestId, callOutcome = 'reached', followUpAt }: Partial<Values>) {
    const request = requests.find(({ id }) => id === requestId);
    if (!request || !isOpen(request)) return undefined;
    const standing = followUpState(request, now) === 'later' ? request.followUpAt : null;
    const suggested = callOutcome === 'reached' ? standing : inDays(1);
    return { request, followUpAt: followUpAt === undefined ? suggested : followUpAt };
  }

  const form = useZodForm(schema, { text: '', requestId: requests[0]?.id }, async (values) => {
    const { callOutcome, requestId } = values;
    const text = [`Call: ${CALL_LABELS[callOutcome].toLowerCase()}`, values.text]
      .filter(Boolean)
      .join('\n');
    const step = nextStep(values);
    await save(
      edits.create('note', newId(), {
        parentType: requestId ? 'request' : 'customer',
        parentId: requestId ?? customer.id,
        callOutcome,
        text,
      }),
      ...(step ? edits.changedSince('request', step.request, { followUpAt: step.followUpAt }) : []),
    );
    haptics.success();
    onClose();
  });
  const step = nextStep(useWatch({ control: form.control }));
  const { onChange } = useController({ control: form.control, name: 'followUpAt' }).field;

  return (
    <FormSheet
      title="How did the call go?"
      saveLabel="Log call"
      cancelLabel="Skip"
      form={form}
      onClose={onClose}
    >
      <ChoiceField
        form={form}
        name="callOutcome"
        label={`Call to ${customer.name}`}
        options={optionsFrom(CALL_LABELS)}
      />
      {requests.length > 1 && (
        <PickerField
          form={form}
          name="requestId"
          label="About"
          options={requests.map((request) => ({
            value: request.id,
            label: describeRequest(request),
          }))}
        />
      )}
      <TextField form={form} name="text" label="Note" multiline />
      {step && <FollowUpInput value={step.followUpAt} onChange={onChange} />}
    </FormSheet>
  );
}
