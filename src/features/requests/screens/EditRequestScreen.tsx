import { WithRecord } from '@/navigation/WithRecord';
import { RequestForm } from '../form/RequestForm';

export function EditRequestScreen() {
  return (
    <WithRecord type="request" listPath="/requests" evenIfDeleted>
      {(request) => <RequestForm request={request} />}
    </WithRecord>
  );
}
