import { ActionMenu, deleteAction } from '@/components/ActionMenu';
import type { IconName } from '@/components/Icon';
import { Column, Inline } from '@/components/layout';
import { Row } from '@/components/Row';
import { toast } from '@/components/toast';
import { useList, useSave } from '@/sync/hooks';
import { useDelete } from '@/sync/useDelete';
import { WaitingMark } from '@/sync/WaitingMark';
import { perRecord } from '@/utils/perRecord';
import type { Campaign } from '@domain/records/campaign';
import type { CustomerRequest } from '@domain/records/request';
import type { NamedSource } from '@domain/records/source';
import { edits } from '@domain/sync/edits';
import { countOf } from '@domain/text/plural';
import countBy from 'lodash/countBy.js';

// One pass over the requests serves every row.
const countUses = perRecord((requests: readonly CustomerRequest[]) => ({
  campaign: countBy(requests, 'campaignId'),
  source: countBy(requests, 'sourceId'),
}));

interface Props {
  type: 'campaign' | 'source';
  origin: Campaign | NamedSource;
  icon: IconName;
  detail: string;
  onEdit(): unknown;
}

/** One that requests point at can be retired but not deleted, so that they keep it. */
export function OriginRow({ type, origin: { id, name, active }, icon, detail, onEdit }: Props) {
  const save = useSave();
  const remove = useDelete();
  const uses = countUses(useList('request'))[type][id] ?? 0;

  async function toggle() {
    await save(edits.update(type, id, { active: !active }));
    if (active) toast.info(`${name} retired`, { detail: 'It stays on the requests that have it.' });
  }
  return (
    <Inline gap={0}>
      <Column grow>
        <Row
          icon={icon}
          tone={active ? 'green' : 'grey'}
          title={name}
          detail={`${detail} · ${countOf(uses, 'request')}`}
          trailing={<WaitingMark recordId={id} />}
          onPress={onEdit}
        />
      </Column>
      <ActionMenu
        label={`Actions for ${name}`}
        variant="plain"
        actions={[
          { label: 'Edit', icon: 'create', onPress: onEdit },
          {
            label: active ? 'Retire' : 'Bring back',
            icon: active ? 'archive' : 'arrow-undo',
            onPress: toggle,
          },
          uses === 0 && deleteAction(() => remove(type, id)),
        ]}
      />
    </Inline>
  );
}
