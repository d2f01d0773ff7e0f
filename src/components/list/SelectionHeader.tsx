import { useAndroidBack } from '@/hooks/useAndroidBack';
import { useIsFocused } from 'expo-router';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Column } from '../layout';
import { HeaderBar } from '../Screen';
import { ScreenTitle } from '../ScreenTitle';
import type { Selection } from './useSelection';

/** Takes the place of a list's header while its items are being selected. */
export function SelectionHeader({ selection }: { selection: Selection<{ id: string }> }) {
  const { chosen, hasAll, selectAll, selectNone, end } = selection;
  useAndroidBack(useIsFocused(), end);
  return (
    <HeaderBar>
      <IconButton icon="close" label="End selection" onPress={end} />
      <Column grow aria-live="polite">
        <ScreenTitle
          title={`${chosen.length.toLocaleString()} selected`}
          variant="heading"
          numberOfLines={1}
        />
      </Column>
      <Button
        variant="quiet"
        label={hasAll ? 'Select none' : 'Select all'}
        onPress={hasAll ? selectNone : selectAll}
      />
    </HeaderBar>
  );
}
