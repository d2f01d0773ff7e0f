import { ChoiceMenu } from './ChoiceMenu';
import type { IconName } from './Icon';
import { IconButtonFace } from './IconButton';
import { Tooltip } from './Tooltip';

export interface MenuAction {
  label: string;
  icon: IconName;
  destructive?: boolean;
  onPress(): unknown;
}

export const deleteAction = (onPress: () => unknown): MenuAction => ({
  label: 'Delete',
  icon: 'trash',
  destructive: true,
  onPress,
});

interface Props {
  label?: string;
  /** Falsy entries are left out; with none left there is no button. */
  actions: readonly (MenuAction | false | null | undefined)[];
  variant?: 'outlined' | 'plain';
}

export function ActionMenu({ label = 'More actions', actions, variant }: Props) {
  const choices = actions.flatMap((action) => (action ? { ...action, value: action.label } : []));
  if (choices.length === 0) return null;
  return (
    <ChoiceMenu
      label={label}
      choices={choices}
      onChoose={(value) => choices.find((choice) => choice.value === value)?.onPress()}
    >
      <Tooltip label={label}>
        <IconButtonFace icon="ellipsis-vertical" variant={variant} />
      </Tooltip>
    </ChoiceMenu>
  );
}
