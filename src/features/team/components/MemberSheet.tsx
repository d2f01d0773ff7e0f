import { Avatar } from '@/components/Avatar';
import { Column, Inline } from '@/components/layout';
import { openSheet } from '@/components/overlays';
import { Row, Rows } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { showRequests } from '@/features/requests/hooks/useRequestFilters';
import { useList, useMe } from '@/sync/hooks';
import { isLead } from '@domain/access';
import type { Member } from '@domain/records/user';
import { formatPhone } from '@domain/text/phone';
import { openURL } from 'expo-linking';
import { router } from 'expo-router';
import moment from 'moment';
import { ROLE_POWERS, useSwitchRole } from '../hooks/useSwitchRole';
import { askToRemove } from './RemoveMemberSheet';
import { RolePill } from './RolePill';

export const openMember = (member: Member) =>
  openSheet((close) => <MemberSheet member={member} onClose={close} />);

function MemberSheet({ member, onClose }: { member: Member; onClose(): void }) {
  const { id, name, email, phone } = member;
  const me = useMe();
  const switchRole = useSwitchRole();
  const isOnlyLead = !useList('user').some((other) => isLead(other) && other.id !== id);
  const manages = isLead(me) && !isOnlyLead;
  const closeAnd = (next: () => unknown) => () => {
    onClose();
    return next();
  };

  return (
    <Sheet title={name} onClose={onClose}>
      <Inline gap={14}>
        <Avatar name={name} size={54} />
        <Column gap={4} grow>
          <Inline>
            <RolePill member={member} />
          </Inline>
          <Text variant="secondary" ink="supporting">
            {`In the team since ${moment(member.createdAt).format('MMMM YYYY')}`}
          </Text>
        </Column>
      </Inline>
      <Rows>
        {phone !== null && (
          <Row
            icon="call"
            title="Call"
            detail={formatPhone(phone)}
            onPress={() => openURL(`tel:${phone}`)}
          />
        )}
        <Row icon="mail" title="E-mail" detail={email} onPress={() => openURL(`mailto:${email}`)} />
        <Row
          icon="file-tray-full"
          tone="blue"
          title="Requests"
          detail={isLead(me) || id === me.id ? null : 'Those shared with you'}
          onPress={closeAnd(() => showRequests({ assigneeId: [id] }))}
        />
        {isLead(me) && (
          <Row
            icon="bar-chart"
            tone="teal"
            title="Performance"
            onPress={closeAnd(() => router.push(`/performance?member=${id}`))}
          />
        )}
        {manages && (
          <Row
            icon="shield-checkmark"
            tone="purple"
            title={isLead(member) ? 'Make agent' : 'Make lead'}
            detail={ROLE_POWERS[isLead(member) ? 'agent' : 'lead']}
            onPress={async () => (await switchRole(member)) && onClose()}
          />
        )}
        {manages && (
          <Row
            icon="person-remove"
            tone="red"
            title={id === me.id ? 'Leave team' : 'Remove from team'}
            onPress={async () => (await askToRemove(member)) && onClose()}
          />
        )}
      </Rows>
      {isOnlyLead && id === me.id && (
        <Text variant="secondary" ink="supporting">
          You are the only lead. To step down or leave, first make someone else a lead.
        </Text>
      )}
    </Sheet>
  );
}
