import { Row, RowGroup } from '@/components/Row';
import { useMe } from '@/sync/hooks';
import { isLead } from '@domain/access';
import { router } from 'expo-router';
import { useDownloadMyData } from '../hooks/useDownloadMyData';
import { BackupRow } from './BackupRow';

export function YourDataGroup() {
  const me = useMe();
  const { download, isDownloading } = useDownloadMyData();
  return (
    <RowGroup title="Your data">
      {isLead(me) && <BackupRow />}
      <Row
        icon="download"
        tone="purple"
        title="Download my data"
        detail={isDownloading ? 'Gathering your records…' : 'Your account and records, in one file'}
        onPress={download}
      />
      <Row
        icon="trash"
        tone="red"
        title="Delete my data"
        detail="Erases your account and your own records"
        onPress={() => router.push('/settings/delete-my-data')}
      />
    </RowGroup>
  );
}
