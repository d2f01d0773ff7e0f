import { erasureCalls } from '@/api/erasureCalls';
import { useAccount } from '@/auth/useSession';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Fetched } from '@/components/Fetched';
import { Columns, Inline } from '@/components/layout';
import { Notice } from '@/components/Notice';
import { openSheet } from '@/components/overlays';
import { Pill } from '@/components/Pill';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useMe, useMembers, useSelect, useTeam } from '@/sync/hooks';
import type { Tone } from '@/theme/palettes';
import { namedOptions } from '@/utils/options';
import { successionOf } from '@domain/erasure/succession';
import { BACKUP_DAYS, type ErasurePreview, type RecordCounts } from '@domain/erasure/terms';
import { FORMER_MEMBER } from '@domain/labels';
import { RECORD_TYPES, rulesFor } from '@domain/records';
import { countOf } from '@domain/text/plural';
import { useQuery } from '@tanstack/react-query';
import { DeleteMyDataSheet } from '../components/DeleteMyDataSheet';
import { useDownloadMyData } from '../hooks/useDownloadMyData';

export function DeleteMyDataScreen() {
  const { preview } = erasureCalls(useAccount().api);
  const query = useQuery({ queryKey: ['erasure preview'], queryFn: preview, gcTime: 0 });
  return (
    <Screen title="Delete my data" backTo="/settings">
      <Fetched query={query} meanwhile={<Consequences />}>
        {(data) => <Consequences preview={data} />}
      </Fetched>
    </Screen>
  );
}

/** The words need no `preview`, for which the server must count every record. Deleting does. */
function Consequences({ preview }: { preview?: ErasurePreview }) {
  const me = useMe();
  const team = useTeam();
  const foreseen = useSelect((records) => successionOf(records, me));
  const { erasesTeam, needsSuccessor } = preview ?? foreseen;
  const colleagues = namedOptions(useMembers().filter(({ id }) => id !== me.id));
  const { download, isDownloading } = useDownloadMyData();

  const askToDelete = () =>
    openSheet((close) => (
      <DeleteMyDataSheet
        outcome={`Your account and ${erasesTeam ? `all of ${team.name}` : 'your own records'} will be erased.`}
        successors={needsSuccessor ? colleagues : undefined}
        onClose={close}
      />
    ));

  return (
    <>
      {erasesTeam && (
        <Notice
          tone="orange"
          icon="warning"
          title={`${team.name} goes too`}
          detail="You are its only member, so the team and all its records are erased."
        />
      )}
      <Card title="Erased for good">
        <Text ink="supporting">
          {`Your account, inbox and league scores, your Google link and the events it made, and ${erasesTeam ? 'every record' : 'the records that are yours alone'}. Encrypted backups hold them for up to ${BACKUP_DAYS} more days.`}
        </Text>
        <Counts counts={preview?.erased} tone="red" />
      </Card>
      {!erasesTeam && (
        <Card title="Passed to a lead">
          <Text ink="supporting">
            {`What a colleague created, shares or has added to, imported records, and won requests with their customers. History will call you “${FORMER_MEMBER}”.`}
          </Text>
          <Counts counts={preview?.passedOn} tone="blue" />
        </Card>
      )}
      <Columns minWidth={240}>
        <Button
          variant="outlined"
          icon="download"
          label="Download my data first"
          busy={isDownloading}
          onPress={download}
        />
        <Button
          variant="danger"
          icon="trash"
          label="Delete my data"
          disabled={!preview}
          onPress={askToDelete}
        />
      </Columns>
    </>
  );
}

function Counts({ counts, tone }: { counts?: RecordCounts; tone: Tone }) {
  const labels = RECORD_TYPES.flatMap((type) =>
    counts?.[type] ? countOf(counts[type], rulesFor(type).noun) : [],
  );
  return (
    <Inline wrap gap={6} aria-live="polite">
      {labels.map((label) => (
        <Pill key={label} label={label} tone={tone} />
      ))}
      {labels.length === 0 && <Pill label={counts ? 'No records' : 'Counting…'} />}
    </Inline>
  );
}
