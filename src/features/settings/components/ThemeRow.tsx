import { pickOption } from '@/components/pickOption';
import { Row } from '@/components/Row';
import { useThemeChoice, type ThemeChoice } from '@/theme/ThemeProvider';
import { optionsFrom } from '@/utils/options';

const LABELS: Record<ThemeChoice, string> = {
  system: 'Same as the device',
  light: 'Light',
  dark: 'Dark',
};

export function ThemeRow() {
  const { choice, choose } = useThemeChoice();
  async function pick() {
    await choose(
      (await pickOption({ title: 'Theme', options: optionsFrom(LABELS), chosen: choice })) ??
        choice,
    );
  }
  return <Row icon="contrast" tone="purple" title="Theme" detail={LABELS[choice]} onPress={pick} />;
}
