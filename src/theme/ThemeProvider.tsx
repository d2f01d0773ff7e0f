import { useServices } from '@/services/AppServices';
import { readValue } from '@/services/KeyValueStore';
import { createContext, use, useEffect, useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { z } from 'zod';
import { applySystemScheme } from './applySystemScheme';
import { dark, light } from './palettes';
import { ThemeContext } from './useTheme';

const KEY = 'preferences/theme';

const choiceSchema = z.enum(['system', 'light', 'dark']).catch('system');
export type ThemeChoice = z.infer<typeof choiceSchema>;

const ChoiceContext = createContext({
  choice: 'system' as ThemeChoice,
  choose: async (_choice: ThemeChoice) => {},
});

export const useThemeChoice = () => use(ChoiceContext);

export function ThemeProvider({ children }: { children: ReactNode }) {
  const { storage } = useServices();
  const system = useColorScheme();
  const [choice, setChoice] = useState<ThemeChoice>('system');

  useEffect(() => {
    void readValue(storage, KEY).then((stored) => setChoice(choiceSchema.parse(stored)));
  }, [storage]);
  useEffect(() => applySystemScheme(choice), [choice]);

  const control = useMemo(() => {
    function choose(chosen: ThemeChoice) {
      setChoice(chosen);
      return storage.setMany({ [KEY]: chosen });
    }
    return { choice, choose };
  }, [choice, storage]);

  return (
    <ChoiceContext value={control}>
      <ThemeContext value={(choice === 'system' ? system : choice) === 'dark' ? dark : light}>
        {children}
      </ThemeContext>
    </ChoiceContext>
  );
}
