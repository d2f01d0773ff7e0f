import type { Option } from '@/utils/options';
import type { ReactNode } from 'react';
import { Button } from '../Button';
import { MultipleChoice } from '../Chip';
import { Column } from '../layout';
import { FOOTER, Sheet } from '../Sheet';
import { Text } from '../Text';
import type { ListFilters } from './listFilters';

interface Props<Facet extends string> {
  title: string;
  filters: ListFilters<Facet>;
  facets: readonly { facet: Facet; label: string; options: readonly Option[] }[];
  onClose(): void;
  /** More `FilterGroup`s. */
  children?: ReactNode;
}

/** Each choice applies at once. */
export function FilterSheet<Facet extends string>({
  title,
  filters,
  facets,
  onClose,
  children,
}: Props<Facet>) {
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="outlined"
            label="Reset"
            onPress={filters.clearFacets}
            style={FOOTER.other}
          />
          <Button label="Show results" onPress={onClose} style={FOOTER.main} />
        </>
      }
    >
      {facets
        .filter(({ options }) => options.length > 0)
        .map(({ facet, label, options }) => (
          <FilterGroup key={facet} label={label}>
            <MultipleChoice
              label={label}
              options={options}
              value={filters.chosen[facet] ?? []}
              onChange={(values) => filters.choose(facet, values)}
            />
          </FilterGroup>
        ))}
      {children}
    </Sheet>
  );
}

export function FilterGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Column gap={4}>
      <Text variant="overline" ink="supporting">
        {label}
      </Text>
      {children}
    </Column>
  );
}
