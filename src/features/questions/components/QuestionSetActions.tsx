import { ActionMenu, deleteAction } from '@/components/ActionMenu';
import { IconButton } from '@/components/IconButton';
import { useDelete } from '@/sync/useDelete';
import type { QuestionSet } from '@domain/records/questionSet';
import { router } from 'expo-router';

export function QuestionSetActions({
  set: { id },
  onDeleted,
}: {
  set: QuestionSet;
  onDeleted?(): void;
}) {
  const remove = useDelete();
  return (
    <>
      <IconButton
        icon="create"
        label="Edit set"
        onPress={() => router.push(`/question-sets/${id}/edit`)}
      />
      <ActionMenu
        label="Set actions"
        actions={[
          {
            label: 'Duplicate',
            icon: 'copy',
            onPress: () => router.push(`/question-sets/new?copyOf=${id}`),
          },
          deleteAction(() => remove('questionSet', id).then(onDeleted)),
        ]}
      />
    </>
  );
}
