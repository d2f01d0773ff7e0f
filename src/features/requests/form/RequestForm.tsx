import { FormScreen, FormSection } from '@/components/form/FormScreen';
import type { CustomerRequest } from '@domain/records/request';
import { CustomerChooser } from './CustomerChooser';
import { HandlingFields } from './HandlingFields';
import { NeedFields } from './NeedFields';
import { useRequestForm } from './useRequestForm';

export function RequestForm({
  request,
  preset,
}: {
  request?: CustomerRequest;
  preset?: Partial<CustomerRequest>;
}) {
  const form = useRequestForm(request, preset);
  return (
    <FormScreen
      title={request ? 'Edit request' : 'New request'}
      backTo="/requests"
      saveLabel="Save request"
      form={form}
    >
      <FormSection title="Who">
        <CustomerChooser form={form} />
      </FormSection>
      <FormSection title="What">
        <NeedFields form={form} />
      </FormSection>
      <FormSection title="Handling">
        <HandlingFields form={form} request={request} />
      </FormSection>
    </FormScreen>
  );
}
