import { PickerField, SwitchField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useListingOptions } from '@/features/listings/hooks/useListingOptions';
import { RequestField } from '@/features/requests/form/RequestField';
import { useMe, useRecord } from '@/sync/hooks';
import type { Appointment } from '@domain/records/appointment';
import type { Member } from '@domain/records/user';
import { OverlapWarning } from './OverlapWarning';
import { TimeFields } from './TimeFields';
import { useAppointmentForm, type AppointmentFormState, type Booking } from './useAppointmentForm';

interface Props {
  booking: Booking;
  /** The appointment to edit, as it was when the sheet opened. */
  opened?: Appointment;
  onClose(): void;
}

export function AppointmentSheet({ booking, opened, onClose }: Props) {
  const me = useMe();
  const owner = useRecord('user', opened?.ownerId) ?? me;
  const form = useAppointmentForm(booking, opened, onClose);
  return (
    <FormSheet
      title={opened ? 'Edit appointment' : 'New appointment'}
      saveLabel="Save appointment"
      form={form}
      onClose={onClose}
    >
      {!booking.requestId && <RequestField form={form} name="requestId" label="Request" required />}
      <TimeFields form={form} />
      <OverlapWarning form={form} ownerId={owner.id} exceptId={opened?.id} />
      <ListingField form={form} />
      <TextField
        form={form}
        name="place"
        label="Place"
        placeholder="An address, or the office"
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
      <SwitchField
        form={form}
        name="syncToCalendar"
        label="Sync to Google Calendar"
        hint={syncHint(owner, me)}
      />
    </FormSheet>
  );
}

function syncHint({ id, name, googleLinked }: Member, me: Member) {
  if (id !== me.id)
    return googleLinked ? `Goes to ${name}’s calendar` : `${name} has not linked Google`;
  return googleLinked
    ? 'Goes to your calendar and invites nobody'
    : 'Link your Google account in Settings first';
}

function ListingField({ form }: { form: AppointmentFormState }) {
  const options = useListingOptions();
  if (options.length === 0) return null;

  function fillPlace(listingId: string) {
    const place = form.getValues('place');
    const wasTyped = place && !options.some(({ hint }) => hint === place);
    if (!wasTyped)
      form.setValue('place', options.find(({ value }) => value === listingId)?.hint ?? '');
  }
  return (
    <PickerField
      form={form}
      name="listingId"
      label="Listing to view"
      noneLabel="None"
      options={options}
      onChosen={fillPlace}
    />
  );
}
