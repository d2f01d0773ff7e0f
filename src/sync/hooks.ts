import { useAccount } from '@/auth/useSession';
import { FORMER_MEMBER } from '@domain/labels';
import { isLive, rulesFor, type RecordOf, type RecordType } from '@domain/records';
import { createContext, use, useMemo } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { newestFirst } from './SortedLists';
import { isHomeFilled, type RecordView, type SyncState } from './SyncState';

export function useSync() {
  const { sync } = useAccount();
  if (!sync) throw new Error('Records are open only inside a team');
  return sync;
}

export const ScreenStateContext = createContext<StoreApi<SyncState> | null>(null);

/** Inside a screen, the state as of when that screen was last in view. */
function useShownState() {
  const { state } = useSync();
  return use(ScreenStateContext) ?? state;
}

/** Redraws only when the selected value changes; arrays and objects are compared one level deep. */
export const useSyncState = <Value>(select: (state: SyncState) => Value) =>
  useStore(useShownState(), useShallow(select));

export const useSelect = <Value>(select: (records: RecordView) => Value) =>
  useSyncState(({ records }) => select(records));

/** All records. It redraws whenever any of them changes. */
export const useRecords = () => useSelect((records) => records);

/** Reads the records at the time of the call, as an event handler should, without subscribing. */
export function useReadRecords() {
  const { state } = useSync();
  return useMemo(() => () => state.getState().records, [state]);
}

/** One record, even if it is deleted. */
export const useRecord = <Type extends RecordType>(type: Type, id: string | null | undefined) =>
  useSelect((records) => (id ? records.get(type, id) : undefined));

/** A type's live records, newest first. */
export const useList = <Type extends RecordType>(type: Type) =>
  useStore(useShownState(), ({ records }) => records.list(type));

/** Live records that point at `id`, newest first. */
export const useLinked = <Type extends RecordType>(
  type: Type,
  field: keyof RecordOf<Type> & string,
  id: string,
) => useSelect((records) => records.where(type, field, id).filter(isLive).sort(newestFirst));

export const useSave = () => useSync().save;

function useRequired<Type extends RecordType>(type: Type, id: string) {
  const record = useRecord(type, id);
  if (!record) throw new Error(`A screen opened before its ${type} had loaded`);
  return record;
}

export const useMe = () => useRequired('user', useSync().owner.userId);
export const useTeam = () => useRequired('team', useSync().owner.teamId);

/** Current members, by name. */
export function useMembers() {
  const members = useList('user');
  return useMemo(() => [...members].sort((a, b) => a.name.localeCompare(b.name)), [members]);
}

export const memberName = (records: RecordView, id: string | null) =>
  id === null ? 'Keyturn' : (records.get('user', id)?.name ?? FORMER_MEMBER);

export const useMemberName = (id: string | null) => useSelect((records) => memberName(records, id));

/** Whether records are still on their way, so that "none" cannot be said yet. */
export const useIsFilling = () =>
  useSyncState(({ hasCopy, loaded }) => !hasCopy || loaded !== 'all');

/** Whether the records so far are those for Home alone. */
export const useHasOnlyHome = () => useSyncState(({ loaded }) => loaded === 'home');

export const useIsHomeFilled = () => useSyncState(isHomeFilled);

/** What the signed-in user may do to a record, by the rules that the server applies. */
export function usePermissions<Type extends RecordType>(type: Type, record: RecordOf<Type>) {
  const me = useMe();
  const { writes } = rulesFor(type);
  return useSelect((records) => ({
    mayEdit: writes?.mayEdit(me, record, records) ?? false,
    mayDelete: writes?.mayDelete(me, record, records) ?? false,
  }));
}
