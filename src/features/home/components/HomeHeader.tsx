import { Avatar } from '@/components/Avatar';
import { Header } from '@/components/Screen';
import { Touchable } from '@/components/Touchable';
import { useMe, useTeam } from '@/sync/hooks';
import { RADIUS } from '@/theme/metrics';
import { router } from 'expo-router';
import { StyleSheet } from 'react-native';

export function HomeHeader() {
  const me = useMe();
  return (
    <Header
      title="Home"
      subtitle={useTeam().name}
      actions={
        <Touchable
          aria-label="Your profile"
          onPress={() => router.navigate('/settings')}
          style={styles.avatar}
        >
          <Avatar name={me.name} size={32} />
        </Touchable>
      }
    />
  );
}

const styles = StyleSheet.create({ avatar: { padding: 6, borderRadius: RADIUS.round } });
