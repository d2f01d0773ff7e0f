import { WithRecordToEdit } from '@/navigation/WithRecordToEdit';
import { RequestForm } from '../form/RequestForm';

export function EditRequestScreen() {
  return (
    <WithRecordToEdit type="request" listPath="/requests">
      {(request) => <RequestForm request={request} />}
    </WithRecordToEdit>
  );
}
