import { Divider } from '@/components/Card';
import { SearchBox } from '@/components/SearchBox';
import { ShowMore } from '@/components/ShowMore';
import { Text } from '@/components/Text';
import { searchBy } from '@/utils/searchBy';
import type { Member } from '@domain/records/user';
import { searchText } from '@domain/text/search';
import { Fragment, useState, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

const SEARCHABLE_FROM = 9;

const searchMembers = searchBy(({ name, email }: Member) => searchText(name, email));

interface Props extends Pick<ViewProps, 'role' | 'aria-label'> {
  members: readonly Member[];
  children(member: Member): ReactNode;
}

/** A row for each member, under a search box in a large team. */
export function MemberList({ members, children, ...aria }: Props) {
  const [query, setQuery] = useState('');
  const found = searchMembers(members, query);
  return (
    <>
      {members.length >= SEARCHABLE_FROM && <SearchBox label="Find a member" onSearch={setQuery} />}
      <View {...aria}>
        <ShowMore items={found}>
          {(member, index) => (
            <Fragment key={member.id}>
              {index > 0 && <Divider />}
              {children(member)}
            </Fragment>
          )}
        </ShowMore>
      </View>
      {query !== '' && found.length === 0 && (
        <Text ink="supporting">Nobody matches. Try another spelling.</Text>
      )}
    </>
  );
}
