import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { dragGesture, HOLD_TO_LIFT, type DraggableProps } from './dragGesture';

export function Draggable({ children, ...handlers }: DraggableProps) {
  return (
    <GestureDetector gesture={dragGesture(handlers).activateAfterLongPress(HOLD_TO_LIFT)}>
      <View collapsable={false}>{children}</View>
    </GestureDetector>
  );
}
