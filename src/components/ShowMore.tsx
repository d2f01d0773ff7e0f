import { useDeferredValue, useState, type ReactNode } from 'react';
import { Button } from './Button';

// About a screenful. The rest follow the first frame.
const DRAWN_FIRST = 12;

/** Draws a long run of items inside a scrolling page a few at a time. */
export function ShowMore<Item>({
  items,
  step = 25,
  children,
}: {
  items: readonly Item[];
  step?: number;
  children(item: Item, index: number): ReactNode;
}) {
  const [shown, setShown] = useState(step);
  const drawn = useDeferredValue(shown, Math.min(step, DRAWN_FIRST));
  return (
    <>
      {items.slice(0, drawn).map(children)}
      {items.length > shown && (
        <Button
          variant="quiet"
          label={`Show more (${(items.length - shown).toLocaleString()})`}
          onPress={() => setShown(shown + step)}
        />
      )}
    </>
  );
}
