import type { TableColumn } from '@/components/charts/FigureTable';
import { searchText } from '@domain/text/search';
import type { Activity } from './activity';
import { textOf, type Figure } from './figures';
import { listEntries } from './listEntries';

type Column = TableColumn<{ id: string; name: string; activity: Activity }>;

export const nameColumn = (label: string): Column => ({
  label,
  text: ({ name }) => name,
  sortKey: ({ name }) => searchText(name),
  onPress: ({ name, activity }) => listEntries(name, activity('request')),
});

export const figureColumn = (figure: Figure): Column => ({
  label: figure.short,
  text: ({ activity }) => textOf(figure, activity),
  sortKey: ({ activity }) => figure.measure(activity),
  onPress: ({ name, activity }) => listEntries(`${figure.label}: ${name}`, figure.behind(activity)),
});
