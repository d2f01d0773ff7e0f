// A click, not a release: closing any sooner would hand the tap to whatever lies beneath.
export function Backdrop({ onPress }: { onPress(): void }) {
  return (
    <div
      aria-hidden
      style={{ position: 'absolute', inset: 0 }}
      onClick={(event) => {
        event.stopPropagation();
        onPress();
      }}
    />
  );
}
