import { ActionMenu, deleteAction } from '@/components/ActionMenu';
import { IconButton } from '@/components/IconButton';
import { goBack, Screen } from '@/components/Screen';
import { TabbedPanels } from '@/components/TabbedPanels';
import { AppointmentsCard } from '@/features/appointments/components/AppointmentsCard';
import { useCustomerName } from '@/features/customers/hooks/useCustomerName';
import { HistoryTimeline } from '@/features/history/components/HistoryTimeline';
import { useMatchingListings } from '@/features/matching/hooks/useMatches';
import { NotesCard } from '@/features/notes/components/NotesCard';
import { QuestionsPanel } from '@/features/questions/components/QuestionsPanel';
import { useSharingActions } from '@/features/sharing/hooks/useSharingActions';
import { RequestTasksCard } from '@/features/tasks/components/RequestTasksCard';
import { WithRecord } from '@/navigation/WithRecord';
import { useLinked, usePermissions } from '@/sync/hooks';
import { useDelete } from '@/sync/useDelete';
import type { CustomerRequest } from '@domain/records/request';
import { describeNeed } from '@domain/requests/describeRequest';
import { router } from 'expo-router';
import { RequestOverview } from '../components/RequestOverview';
import { RequestSummary } from '../components/RequestSummary';

export function RequestDetailScreen() {
  return (
    <WithRecord type="request" listPath="/requests">
      {(request) => <RequestDetail request={request} />}
    </WithRecord>
  );
}

function RequestDetail({ request }: { request: CustomerRequest }) {
  const { id } = request;
  const customerName = useCustomerName(request.customerId);
  const matches = useMatchingListings(request);
  const notes = useLinked('note', 'parentId', id);
  const appointments = useLinked('appointment', 'requestId', id);
  const openTasks = useLinked('task', 'requestId', id).filter(({ done }) => !done);
  return (
    <Screen
      title={describeNeed(request)}
      tabName={`${customerName} · ${describeNeed(request)}`}
      subtitle={request.targetArea ?? undefined}
      backTo="/requests"
      actions={<RequestActions request={request} />}
    >
      <RequestSummary request={request} />
      <TabbedPanels
        panels={[
          { key: 'overview', label: 'Overview', content: <RequestOverview request={request} /> },
          {
            key: 'notes',
            label: 'Notes',
            count: notes.length,
            content: <NotesCard parentType="request" parentId={id} />,
          },
          { key: 'questions', label: 'Q&A', content: <QuestionsPanel request={request} /> },
          {
            key: 'appointments',
            label: 'Appointments',
            count: appointments.length,
            content: <AppointmentsCard requestId={id} />,
          },
          {
            key: 'tasks',
            label: 'Tasks',
            count: openTasks.length,
            content: <RequestTasksCard requestId={id} />,
          },
          matches,
          { key: 'history', label: 'History', content: <HistoryTimeline requests={[request]} /> },
        ]}
      />
    </Screen>
  );
}

function RequestActions({ request }: { request: CustomerRequest }) {
  const { mayDelete } = usePermissions('request', request);
  const sharingActions = useSharingActions(request);
  const remove = useDelete();
  async function deleteRequest() {
    await remove('request', request.id);
    goBack('/requests');
  }
  return (
    <>
      <IconButton
        icon="create"
        label="Edit request"
        onPress={() => router.push(`/requests/${request.id}/edit`)}
      />
      <ActionMenu
        label="Request actions"
        actions={[...sharingActions, mayDelete && deleteAction(deleteRequest)]}
      />
    </>
  );
}
