import { Button } from '@/components/Button';
import { MultipleChoice } from '@/components/Chip';
import { PickerField, SwitchField } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { FormScreen, FormSection } from '@/components/form/FormScreen';
import { EmailField, PhoneField, TextField } from '@/components/form/TextField';
import { IconButton } from '@/components/IconButton';
import { Column, Columns, Inline } from '@/components/layout';
import { useMe, useMembers } from '@/sync/hooks';
import { namedOptions, plainOptions } from '@/utils/options';
import { leadOr } from '@domain/access';
import { LIMITS } from '@domain/limits';
import type { Customer } from '@domain/records/customer';
import union from 'lodash/union.js';
import { useController, useFieldArray } from 'react-hook-form';
import { useTags } from '../hooks/useTags';
import { useCustomerForm, type CustomerFormState } from './useCustomerForm';

const TAGS_OFFERED = 12;

export function CustomerForm({ customer }: { customer?: Customer }) {
  const me = useMe();
  const members = useMembers();
  const form = useCustomerForm(customer);
  return (
    <FormScreen
      title={customer ? 'Edit customer' : 'New customer'}
      backTo="/customers"
      saveLabel="Save customer"
      form={form}
    >
      <FormSection title="Contact">
        <TextField
          form={form}
          name="name"
          label="Name"
          required
          autoFocus={!customer}
          autoComplete="off"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <Columns minWidth={260} gap={14}>
          <PhoneFields form={form} />
          <EmailField form={form} name="email" label="E-mail" />
        </Columns>
        <SwitchField
          form={form}
          name="doNotContact"
          label="Do not contact"
          hint="Warns before a call or message, and keeps them off the call list."
        />
      </FormSection>
      <FormSection title="Tags">
        <TagFields form={form} held={customer?.tags ?? []} />
      </FormSection>
      {customer && members.length > 1 && leadOr('ownerId')(me, customer) && (
        <FormSection title="Handling">
          <PickerField
            form={form}
            name="ownerId"
            label="Owner"
            hint="Their requests stay with the agents they are assigned to."
            options={namedOptions(members)}
          />
        </FormSection>
      )}
    </FormScreen>
  );
}

function PhoneFields({ form }: { form: CustomerFormState }) {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'phoneBoxes' });
  return (
    <Column gap={8}>
      {fields.map(({ id }, index) => (
        <PhoneField
          key={id}
          form={form}
          name={`phoneBoxes.${index}.number`}
          label={index === 0 ? 'Phone' : `Phone ${index + 1}`}
          trailing={
            fields.length > 1 && (
              <IconButton
                icon="close"
                variant="plain"
                label={`Remove number ${index + 1}`}
                onPress={() => remove(index)}
              />
            )
          }
        />
      ))}
      {fields.length < LIMITS.phones && (
        <Inline>
          <Button
            variant="quiet"
            icon="add"
            label="Add another number"
            onPress={() => append({ number: '' })}
          />
        </Inline>
      )}
    </Column>
  );
}

function TagFields({ form, held }: { form: CustomerFormState; held: string[] }) {
  const {
    field: { value = [], onChange },
    fieldState: { error },
  } = useController({ control: form.control, name: 'tags' });
  const offered = union(held, useTags().slice(0, TAGS_OFFERED));
  return (
    <>
      {(offered.length > 0 || error) && (
        <Field label="Tags in use" error={error?.message}>
          <MultipleChoice
            label="Tags in use"
            options={plainOptions(offered)}
            value={value}
            onChange={onChange}
          />
        </Field>
      )}
      <TextField form={form} name="newTags" label="New tags" hint="Put a comma between tags" />
    </>
  );
}
