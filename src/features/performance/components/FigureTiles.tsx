import { Icon } from '@/components/Icon';
import { Columns, Inline } from '@/components/layout';
import { Text, type Ink } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS } from '@/theme/metrics';
import { themedStyles } from '@/theme/useTheme';
import chunk from 'lodash/chunk.js';
import { useWindowDimensions } from 'react-native';
import { FIGURES, textOf, type Figure } from '../figures';
import type { Performance } from '../hooks/usePerformance';
import { listEntries } from '../listEntries';

/** In pairs, so that no tile is left alone on a line. */
export function FigureTiles({
  figures,
  performance,
}: {
  figures: Figure[];
  performance: Performance;
}) {
  const styles = useStyles();
  return (
    <Columns minWidth={330} gap={8}>
      {chunk(figures, 2).map((pair, index) => (
        <Inline key={index} wrap style={styles.pair}>
          {pair.map((figure) => (
            <FigureTile key={figure.label} figure={figure} performance={performance} />
          ))}
        </Inline>
      ))}
    </Columns>
  );
}

function FigureTile({ figure, performance }: { figure: Figure; performance: Performance }) {
  const styles = useStyles();
  const { label, icon, tone } = figure;
  const text = textOf(figure, performance.activity);
  const minWidth = 110 * useWindowDimensions().fontScale;
  const change = changeIn(figure, performance);
  return (
    <Touchable
      onPress={() => listEntries(label, figure.behind(performance.activity))}
      style={[styles.tile, { minWidth }]}
    >
      <Inline style={styles.head}>
        <Text variant="title">{text}</Text>
        <Icon name={icon} size={18} ink={tone} />
      </Inline>
      <Text variant="label" ink="supporting">
        {label}
      </Text>
      {change && (
        <Text variant="caption" ink={change.ink}>
          {change.words}
        </Text>
      )}
    </Touchable>
  );
}

function changeIn(
  figure: Figure,
  { activity, previous }: Performance,
): { words: string; ink: Ink } | undefined {
  if (figure === FIGURES.overdue) return { words: 'As of today', ink: 'faint' };
  if (!previous) return undefined;
  const [value, earlier] = [figure.measure(activity), figure.measure(previous)];
  if (earlier === null) return { words: 'None before', ink: 'faint' };
  const was = figure.format(earlier);
  if (value === null) return { words: `Was ${was}`, ink: 'faint' };
  if (figure.format(value) === was) return { words: 'No change', ink: 'faint' };
  const rose = value > earlier;
  return {
    words: `${rose ? 'Up' : 'Down'} from ${was}`,
    ink: rose === Boolean(figure.lowerIsBetter) ? 'red' : 'green',
  };
}

const useStyles = themedStyles((theme) => ({
  pair: { flexGrow: 1, alignItems: 'stretch' },
  tile: {
    flex: 1,
    padding: 12,
    gap: 3,
    borderRadius: RADIUS.button,
    borderWidth: 1,
    borderColor: theme.hairline,
    backgroundColor: theme.card,
  },
  head: { justifyContent: 'space-between' },
}));
