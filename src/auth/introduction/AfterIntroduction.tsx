import { useServices } from '@/services/AppServices';
import { readValue } from '@/services/KeyValueStore';
import { useEffect, useState, type ReactNode } from 'react';
import { IntroductionScreen } from './IntroductionScreen';

const KEY = 'device/introduced';

/** Shows the introduction first, once on each phone. */
export function AfterIntroduction({ children }: { children: ReactNode }) {
  const { storage } = useServices();
  const [isSeen, setSeen] = useState<boolean>();
  useEffect(() => {
    readValue(storage, KEY).then(
      (stored) => setSeen(stored !== null),
      () => setSeen(true),
    );
  }, [storage]);

  function finish() {
    setSeen(true);
    return storage.setMany({ [KEY]: 'true' });
  }

  if (isSeen === undefined) return null;
  return isSeen ? children : <IntroductionScreen onDone={finish} />;
}
