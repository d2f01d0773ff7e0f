import type { ImportJob } from '@/api/transferCalls';
import { PillTabs } from '@/components/PillTabs';
import { Screen } from '@/components/Screen';
import { useIsWide } from '@/hooks/useIsWide';
import { useServices } from '@/services/AppServices';
import { FILE_TOO_LARGE, MAX_IMPORT_BYTES } from '@domain/transfer/imports';
import { TRANSFER_KINDS } from '@domain/transfer/slots';
import { getDocumentAsync } from 'expo-document-picker';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { FileChooser } from '../components/FileChooser';
import { ImportFlow } from '../components/ImportFlow';
import { PastImports } from '../components/PastImports';
import { KINDS } from '../kinds';

const TABS = TRANSFER_KINDS.map((key) => ({ key, label: KINDS[key].label }));

export function ImportScreen() {
  const { newId } = useServices();
  const params = useLocalSearchParams();
  const kind = TRANSFER_KINDS.find((each) => each === params.kind) ?? 'customer';
  const [job, setJob] = useState<ImportJob>();

  async function chooseFile() {
    // Any type: phones and browsers disagree on what a CSV or vCard is, and would grey some out.
    const [file] = (await getDocumentAsync({ base64: false })).assets ?? [];
    if (!file) return;
    if ((file.size ?? 0) > MAX_IMPORT_BYTES) throw new Error(FILE_TOO_LARGE);
    setJob({ id: newId(), kind, file });
  }

  return (
    <Screen
      key={job?.id}
      title={job ? `Import ${job.kind}s` : 'Import'}
      subtitle={job?.file.name}
      backTo={useIsWide() ? undefined : '/'}
    >
      {job ? (
        <ImportFlow job={job} onRestart={() => setJob(undefined)} />
      ) : (
        <>
          <PillTabs
            tabs={TABS}
            current={kind}
            onChange={(key) => router.setParams({ kind: key })}
          />
          <FileChooser kind={kind} onChoose={chooseFile} />
          <PastImports />
        </>
      )}
    </Screen>
  );
}
