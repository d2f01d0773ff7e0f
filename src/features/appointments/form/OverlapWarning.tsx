import { Notice } from '@/components/Notice';
import { useSelect } from '@/sync/hooks';
import { customerNameOn } from '@domain/appointments/describeAppointment';
import { isLive } from '@domain/records';
import { countOf } from '@domain/text/plural';
import { useWatch } from 'react-hook-form';
import { during } from '../schedule';
import { formatTimes } from '../times';
import type { AppointmentFormState } from './useAppointmentForm';

const NAMED = 3;

interface Props {
  form: AppointmentFormState;
  ownerId: string;
  exceptId: string | undefined;
}

/** Only a warning: an open house is several appointments at once. */
export function OverlapWarning({ form, ownerId, exceptId }: Props) {
  const [startAt, endAt] = useWatch({ control: form.control, name: ['startAt', 'endAt'] });
  const clashes = useSelect((records) =>
    during(records.where('appointment', 'ownerId', ownerId), startAt, endAt)
      .filter((other) => isLive(other) && other.outcome !== 'cancelled' && other.id !== exceptId)
      .map((other) => `${customerNameOn(records, other)}, ${formatTimes(other)}`),
  );
  if (clashes.length === 0 || endAt <= startAt) return null;
  return (
    <Notice
      tone="orange"
      icon="warning"
      title={`Overlaps ${countOf(clashes.length, 'other appointment')}`}
      detail={clashes.slice(0, NAMED).join('\n')}
    />
  );
}
