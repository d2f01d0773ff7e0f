import { Chip } from '@/components/Chip';
import { SwitchField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { MoneyField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { Columns, Inline } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { openSheet } from '@/components/overlays';
import { toast } from '@/components/toast';
import { haptics } from '@/services/haptics';
import { useSave } from '@/sync/hooks';
import { REQUEST_FIELD_LABELS as LABELS } from '@domain/labels';
import type { CustomerRequest } from '@domain/records/request';
import { edits } from '@domain/sync/edits';
import { parseAmount } from '@domain/text/money';
import { typedAmount } from '@domain/text/typedFields';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useListingToClose } from '../hooks/useListingToClose';

const SALE_RATES = [1, 1.5, 2, 3];

const schema = z.object({
  closingPrice: typedAmount,
  commission: typedAmount,
  closesListing: z.boolean(),
});

export const openClosingSheet = (request: CustomerRequest) =>
  openSheet((close) => <ClosingSheet request={request} onClose={close} />);

/** Follows a move to won. It is only a toast, so that it never stands in the way. */
export const offerClosing = (request: CustomerRequest) =>
  toast.success('Well done', {
    detail: 'Record the price and commission?',
    action: { label: 'Record', onPress: () => openClosingSheet(request) },
  });

function ClosingSheet({ request, onClose }: { request: CustomerRequest; onClose(): void }) {
  const { currency } = request;
  const save = useSave();
  const listing = useListingToClose(request);
  const askingPrice = listing?.currency === currency ? listing.price : '';
  const defaults = {
    closingPrice: String(request.closingPrice ?? askingPrice),
    commission: String(request.commission ?? ''),
    closesListing: request.closingPrice === null,
  };
  const form = useZodForm(schema, defaults, async ({ closesListing, ...amounts }) => {
    await save(
      ...edits.changedSince('request', request, amounts),
      ...(closesListing && listing?.mayClose
        ? [edits.update('listing', listing.id, { status: listing.closesAs })]
        : []),
    );
    haptics.success();
    onClose();
  });
  const price = parseAmount(useWatch({ control: form.control, name: 'closingPrice' })) ?? 0;
  const charge = (rate: number) =>
    form.setValue('commission', String(Math.round(price * rate) / 100), {
      shouldDirty: true,
      shouldValidate: true,
    });

  return (
    <FormSheet title="Record the closing" form={form} onClose={onClose}>
      <Columns minWidth={130}>
        {(['closingPrice', 'commission'] as const).map((name) => (
          <MoneyField
            key={name}
            form={form}
            name={name}
            label={LABELS[name]}
            currency={currency}
            onSubmitEditing={form.submit}
          />
        ))}
      </Columns>
      {request.transactionType === 'sale' && price > 0 && (
        <Inline wrap role="group" aria-label="Rates">
          {SALE_RATES.map((rate) => (
            <Chip
              key={rate}
              label={`${rate}%`}
              aria-label={`Charge ${rate}%`}
              onPress={() => charge(rate)}
            />
          ))}
        </Inline>
      )}
      {listing?.mayClose && (
        <SwitchField
          form={form}
          name="closesListing"
          label={`Mark the listing as ${listing.closesAs}`}
          hint={listing.title}
        />
      )}
      {listing?.mayClose === false && (
        <Notice
          title={`${listing.title} is still on the market`}
          detail={`Ask ${listing.owner} or a lead to mark it as ${listing.closesAs}.`}
        />
      )}
    </FormSheet>
  );
}
