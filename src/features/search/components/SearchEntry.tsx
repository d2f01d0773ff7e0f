import { Avatar } from '@/components/Avatar';
import { IconBadge } from '@/components/IconBadge';
import { Row } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RECORD_LOOK } from '@/features/records/recordLook';
import { StatusPill } from '@/features/requests/components/StatusPill';
import { RADIUS, TOUCH } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import { countOf } from '@domain/text/plural';
import type { Entry } from '../hooks/useSearch';
import type { Hit } from '../searchEverywhere';

export const optionId = ({ id }: Entry) => `result-${id}`;

interface Props {
  entry: Entry;
  hit: Hit | undefined;
  isCurrent: boolean;
  onPress(): void;
}

export function SearchEntry({ entry, hit, isCurrent, onPress }: Props) {
  const styles = useStyles();
  const { heading, source, total = 0 } = entry;
  return (
    <>
      {heading !== undefined && (
        <Text aria-hidden variant="overline" ink="supporting" style={styles.heading}>
          {heading}
        </Text>
      )}
      <Touchable
        id={optionId(entry)}
        role="option"
        aria-selected={isCurrent}
        // A list of options can hold no headings, so each names its own kind.
        aria-roledescription={hit?.type}
        accessibilityHint={hit && `Opens the ${hit.type}`}
        onPress={onPress}
        style={[styles.option, isCurrent && styles.current]}
      >
        {hit ? (
          <HitRow {...hit} />
        ) : (
          <Text variant="item" ink="green">
            Show all {countOf(total, source.type)}
          </Text>
        )}
      </Touchable>
    </>
  );
}

function HitRow({ type, title, detail, status }: Hit) {
  return (
    <Row
      leading={
        type === 'customer' ? (
          <Avatar name={title} size={36} />
        ) : (
          <IconBadge {...RECORD_LOOK[type]} />
        )
      }
      title={title}
      detail={detail}
      trailing={status && <StatusPill status={status} />}
    />
  );
}

const useStyles = themedStyles((theme) => ({
  heading: { paddingHorizontal: 8, paddingTop: 10, paddingBottom: 4 },
  option: {
    minHeight: TOUCH,
    justifyContent: 'center',
    paddingHorizontal: 8,
    borderRadius: RADIUS.inset,
    backgroundColor: theme.card,
  },
  current: { backgroundColor: theme.page, boxShadow: `inset 0 0 0 1px ${theme.primary}` },
}));
