import { Button } from '@/components/Button';
import { Inset } from '@/components/Card';
import { Field } from '@/components/form/Field';
import { PhoneField, TextField } from '@/components/form/TextField';
import { Column, Columns } from '@/components/layout';
import { Rows } from '@/components/Row';
import { Text } from '@/components/Text';
import { CustomerRow } from '@/features/customers/components/CustomerRow';
import { searchCustomers } from '@/features/customers/searchCustomers';
import { useList, useRecord } from '@/sync/hooks';
import { useDeferredValue, useMemo } from 'react';
import { useController, useWatch } from 'react-hook-form';
import type { RequestFormState } from './useRequestForm';

const SUGGESTIONS = 3;

/** One box both finds an existing customer and names a new one. */
export function CustomerChooser({ form }: { form: RequestFormState }) {
  const {
    field: { value: customerId, onChange: setCustomerId },
    fieldState,
  } = useController({ control: form.control, name: 'customerId' });
  const chosen = useRecord('customer', customerId);
  const customers = useList('customer');
  const typed = useDeferredValue(useWatch({ control: form.control, name: 'customerName' }).trim());
  const suggestions = useMemo(
    () => (typed.length < 2 ? [] : searchCustomers(customers, typed).slice(0, SUGGESTIONS)),
    [customers, typed],
  );

  function choose(id: string) {
    form.setValue('customerPhone', '');
    setCustomerId(id);
  }

  if (chosen) {
    return (
      <Field label="Customer" required error={fieldState.error?.message}>
        <CustomerRow
          customer={chosen}
          trailing={
            <Button
              variant="quiet"
              label="Change"
              aria-label="Change customer"
              onPress={() => setCustomerId(null)}
            />
          }
        />
      </Field>
    );
  }
  return (
    <Columns minWidth={260} gap={14}>
      <Column gap={8}>
        <TextField
          form={form}
          name="customerName"
          label="Customer name"
          required
          placeholder="Find or add a customer"
          autoFocus
          autoComplete="off"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('customerPhone')}
        />
        {suggestions.length > 0 && (
          <Inset role="group" aria-label="Existing customers">
            <Text variant="overline" ink="supporting">
              Already a customer?
            </Text>
            <Rows>
              {suggestions.map((customer) => (
                <CustomerRow
                  key={customer.id}
                  customer={customer}
                  onPress={() => choose(customer.id)}
                />
              ))}
            </Rows>
          </Inset>
        )}
      </Column>
      <PhoneField form={form} name="customerPhone" label="Phone" />
    </Columns>
  );
}
