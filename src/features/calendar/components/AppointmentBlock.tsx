import { Text } from '@/components/Text';
import { Touchable, type TouchableProps } from '@/components/Touchable';
import { lookOf } from '@/features/appointments/outcomeLook';
import { formatTimes } from '@/features/appointments/times';
import { useNow } from '@/hooks/useNow';
import { useMe, useMemberName, useSelect } from '@/sync/hooks';
import { TYPE } from '@/theme/metrics';
import { themedStyles, useTheme } from '@/theme/useTheme';
import { formatTime } from '@/utils/dates';
import { appointmentPath, customerNameOn } from '@domain/appointments/describeAppointment';
import type { Appointment } from '@domain/records/appointment';
import { router } from 'expo-router';
import { useWindowDimensions, View } from 'react-native';

const EDGES = 8;

interface Props extends Pick<TouchableProps, 'style'> {
  appointment: Appointment;
  height: number;
  nameOnly?: boolean;
}

/** An appointment in a grid. It says as much as its height has room for, and opens its request. */
export function AppointmentBlock({ appointment, height, nameOnly, style }: Props) {
  const { startAt, place, ownerId } = appointment;
  const styles = useStyles();
  const customer = useSelect((records) => customerNameOn(records, appointment));
  const owner = useMemberName(ownerId);
  const isMine = useMe().id === ownerId;
  const { tone, label } = lookOf(appointment, useNow());
  const { wash, hue } = useTheme().tones[tone];
  const { fontScale } = useWindowDimensions();

  const details = [formatTimes(appointment), !isMine && owner, place].filter(Boolean);
  const room = Math.floor((height - EDGES) / (TYPE.label.lineHeight * fontScale)) || 1;
  const described = [room > 1 ? customer : `${formatTime(startAt)} ${customer}`, ...details];
  const lines = nameOnly ? customer.split(' ') : described;
  return (
    <Touchable
      aria-label={[...described, label].join(', ')}
      onPress={() => router.push(appointmentPath(appointment))}
      style={[styles.block, { height }, style]}
    >
      <View
        style={[styles.face, nameOnly && styles.tight, { backgroundColor: wash, borderColor: hue }]}
      >
        {lines.slice(0, room).map((line, index) => (
          <Text
            key={index}
            variant={nameOnly ? 'caption' : 'label'}
            ink={tone}
            numberOfLines={1}
            ellipsizeMode={nameOnly ? 'clip' : 'tail'}
            style={index > 0 && !nameOnly && styles.detail}
          >
            {line}
          </Text>
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  // Opaque, as the wash alone would let the hour lines through.
  block: { padding: 1, borderRadius: 6, backgroundColor: theme.card },
  face: {
    flex: 1,
    paddingHorizontal: 6,
    paddingVertical: 3,
    borderLeftWidth: 3,
    borderRadius: 5,
    overflow: 'hidden',
  },
  tight: { paddingLeft: 2, paddingRight: 0, borderLeftWidth: 2 },
  detail: { fontWeight: '400' },
}));
