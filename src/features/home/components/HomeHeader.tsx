import { Avatar } from '@/components/Avatar';
import { Header } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { InboxButton } from '@/features/alerts/components/InboxButton';
import { SearchButton } from '@/features/search/components/SearchButton';
import { useIsWide } from '@/hooks/useIsWide';
import { useMe, useTeam } from '@/sync/hooks';
import { RADIUS } from '@/theme/metrics';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

export function HomeHeader() {
  const me = useMe();
  const isWide = useIsWide();
  return (
    <Header
      title="Home"
      subtitle={useTeam().name}
      actions={
        <>
          {!isWide && <SearchButton />}
          <InboxButton />
          <Touchable
            aria-label="Your profile"
            onPress={() => router.navigate('/settings')}
            style={styles.avatar}
          >
            <Avatar name={me.name} size={32} />
          </Touchable>
        </>
      }
    />
  );
}

const styles = StyleSheet.create({ avatar: { padding: 6, borderRadius: RADIUS.round } });
