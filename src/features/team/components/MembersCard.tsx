import { Avatar } from '@/components/Avatar';
import { Card } from '@/components/Card';
import { Row } from '@/components/Row';
import { useMe, useMembers } from '@/sync/hooks';
import { WaitingMark } from '@/sync/WaitingMark';
import { isLead } from '@domain/access';
import partition from 'lodash/partition.js';
import { useDescribeMember } from '../hooks/useDescribeMember';
import { MemberList } from './MemberList';
import { openMember } from './MemberSheet';
import { RolePill } from './RolePill';

export function MembersCard() {
  const me = useMe();
  const leadsFirst = partition(useMembers(), isLead).flat();
  const describe = useDescribeMember();
  return (
    <Card title="Members">
      <MemberList members={leadsFirst}>
        {(member) => (
          <Row
            leading={<Avatar name={member.name} />}
            title={member.id === me.id ? `${member.name} (you)` : member.name}
            detail={describe(member)}
            trailing={
              <>
                <WaitingMark recordId={member.id} />
                <RolePill member={member} />
              </>
            }
            onPress={() => openMember(member)}
          />
        )}
      </MemberList>
    </Card>
  );
}
