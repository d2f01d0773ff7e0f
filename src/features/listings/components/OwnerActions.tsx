import { ActionMenu, deleteAction } from '@/components/ActionMenu';
import { IconButton } from '@/components/IconButton';
import { goBack } from '@/components/Screen';
import { useDelete } from '@/sync/useDelete';
import { router } from 'expo-router';
import upperFirst from 'lodash/upperFirst.js';

/** Edit and Delete, for whoever looks after a listing or project. */
export function OwnerActions({ type, id }: { type: 'listing' | 'project'; id: string }) {
  const remove = useDelete();
  async function deleteIt() {
    await remove(type, id);
    goBack(`/${type}s`);
  }
  return (
    <>
      <IconButton
        icon="create"
        label={`Edit ${type}`}
        onPress={() => router.push(`/${type}s/${id}/edit`)}
      />
      <ActionMenu label={`${upperFirst(type)} actions`} actions={[deleteAction(deleteIt)]} />
    </>
  );
}
