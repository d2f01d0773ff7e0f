import { ChoiceField } from '@/components/form/ChoiceField';
import { FormSheet } from '@/components/form/FormSheet';
import { TextField } from '@/components/form/TextField';
import { useZodForm } from '@/components/form/useZodForm';
import { openSheet } from '@/components/overlays';
import { Text } from '@/components/Text';
import { useNow } from '@/hooks/useNow';
import { useSelect } from '@/sync/hooks';
import { useSaveRecord } from '@/sync/useSaveRecord';
import { appointmentTitle } from '@domain/appointments/describeAppointment';
import { appointmentFields, needsStart, type Appointment } from '@domain/records/appointment';
import { z } from 'zod';
import { OUTCOME_LOOK } from '../outcomeLook';
import { formatDayAndTimes } from '../times';

const OUTCOMES = ['held', 'no_show', 'cancelled', 'planned'] as const;

const schema = z.object({
  outcome: appointmentFields.outcome,
  feedback: appointmentFields.feedback,
});

export const askOutcome = (appointment: Appointment) =>
  openSheet((close) => <OutcomeSheet appointment={appointment} onClose={close} />);

function OutcomeSheet({ appointment, onClose }: { appointment: Appointment; onClose(): void }) {
  const saveOutcome = useSaveRecord('appointment', appointment);
  const title = useSelect((records) => appointmentTitle(records, appointment));
  const hasStarted = Date.parse(appointment.startAt) <= useNow();
  const isMarked = appointment.outcome !== 'planned';
  const offered = OUTCOMES.filter((outcome) =>
    outcome === 'planned' ? isMarked : hasStarted || !needsStart(outcome),
  );
  const form = useZodForm(
    schema,
    { outcome: isMarked ? appointment.outcome : offered[0], feedback: appointment.feedback ?? '' },
    async (values) => {
      await saveOutcome(values);
      onClose();
    },
  );

  const wording =
    offered.length > 1
      ? { title: hasStarted ? 'How did it go?' : 'Is it still off?', saveLabel: 'Save outcome' }
      : {
          title: 'Cancel this appointment?',
          saveLabel: 'Cancel it',
          cancelLabel: 'Keep it',
          destructive: true,
        };
  return (
    <FormSheet {...wording} form={form} onClose={onClose}>
      <Text ink="supporting">{`${title}\n${formatDayAndTimes(appointment)}`}</Text>
      {offered.length > 1 && (
        <ChoiceField
          form={form}
          name="outcome"
          label="Outcome"
          options={offered.map((value) => ({ value, label: OUTCOME_LOOK[value].label }))}
        />
      )}
      <TextField
        form={form}
        name="feedback"
        label={hasStarted ? 'Feedback' : 'Reason'}
        placeholder={hasStarted ? 'What did they think?' : 'Why is it off?'}
        autoComplete="off"
        onSubmitEditing={form.submit}
      />
    </FormSheet>
  );
}
