import { IconButton } from '@/components/IconButton';
import { pickOption } from '@/components/pickOption';
import { Header, Page } from '@/components/Screen';
import { openAppointmentSheet } from '@/features/appointments/openAppointmentSheet';
import { suggestedStart } from '@/features/appointments/times';
import { useMe, useMembers } from '@/sync/hooks';
import { namedOptions } from '@/utils/options';
import { isLead } from '@domain/access';
import { DayStrip } from '../components/DayStrip';
import { MonthView } from '../components/MonthView';
import { PeriodBar } from '../components/PeriodBar';
import { TimeGrid } from '../components/TimeGrid';
import { showInCalendar, useCalendar } from '../hooks/useCalendar';

export function CalendarScreen() {
  const calendar = useCalendar();
  const { view, day, member } = calendar;
  const members = useMembers();
  const mayFilter = isLead(useMe()) && members.length > 1;

  async function pickMember() {
    const chosen = await pickOption({
      title: 'Whose appointments?',
      options: [{ value: '', label: 'Whole team' }, ...namedOptions(members)],
      chosen: member?.id ?? '',
    });
    if (chosen !== undefined) showInCalendar({ member: chosen || undefined });
  }

  return (
    <Page>
      <Header
        title="Calendar"
        subtitle={member?.name ?? (mayFilter ? 'Whole team' : undefined)}
        actions={
          <>
            <IconButton
              icon="add"
              variant="filled"
              label="New appointment"
              onPress={() => openAppointmentSheet({ startAt: suggestedStart(day) })}
            />
            {mayFilter && (
              <IconButton
                icon="funnel"
                variant={member ? 'tinted' : 'outlined'}
                label="Filter by member"
                onPress={pickMember}
              />
            )}
          </>
        }
      />
      <PeriodBar calendar={calendar} />
      {view === 'month' ? (
        <MonthView calendar={calendar} />
      ) : (
        <>
          <DayStrip calendar={calendar} />
          <TimeGrid calendar={calendar} />
        </>
      )}
    </Page>
  );
}
