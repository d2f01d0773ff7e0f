import { Avatar } from '@/components/Avatar';
import { Row } from '@/components/Row';
import { Tick } from '@/components/Tick';
import { Touchable } from '@/components/Touchable';
import type { Member } from '@domain/records/user';

interface Props {
  role: 'radio' | 'checkbox';
  member: Member;
  detail: string;
  checked: boolean | 'mixed';
  disabled?: boolean;
  onPress(): void;
}

export function MemberChoice({ member: { name }, detail, checked, ...touch }: Props) {
  return (
    <Touchable {...touch} aria-checked={checked}>
      <Row
        leading={<Avatar name={name} size={36} />}
        title={name}
        detail={detail}
        trailing={<Tick checked={checked} />}
      />
    </Touchable>
  );
}
