import { create } from 'zustand';

/** What a list is narrowed to: a search, and the chosen values of each facet. */
export interface ListFilters<Facet extends string> {
  query: string;
  chosen: Partial<Record<Facet, readonly string[]>>;
  setQuery(query: string): void;
  choose(facet: Facet, values: readonly string[]): void;
  clearFacets(): void;
}

const resets: (() => void)[] = [];

/** Makes a store that keeps a list's filters while the user looks at other screens. */
export function createListFilters<Facet extends string>() {
  const useFilters = create<ListFilters<Facet>>((set) => ({
    query: '',
    chosen: {},
    setQuery: (query) => set({ query }),
    choose: (facet, values) => set(({ chosen }) => ({ chosen: { ...chosen, [facet]: values } })),
    clearFacets: () => set({ chosen: {} }),
  }));
  resets.push(() => useFilters.setState(useFilters.getInitialState()));
  return useFilters;
}

/** So that the next user of the device does not inherit a search. */
export const resetListFilters = () => resets.forEach((reset) => reset());

export const countChosen = (chosen: ListFilters<string>['chosen']) =>
  Object.values(chosen).filter((values) => values?.length).length;

/** A facet with nothing chosen lets everything through. */
export const allows = (values: readonly string[] | undefined, value: string | null) =>
  !values?.length || (value !== null && values.includes(value));
