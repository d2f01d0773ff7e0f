import { useState, type ReactNode } from 'react';
import { Button } from './Button';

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
  return (
    <>
      {items.slice(0, shown).map(children)}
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
