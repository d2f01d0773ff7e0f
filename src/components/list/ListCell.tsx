import type { ComponentType } from 'react';
import type { ViewProps } from 'react-native';

/** What holds each row of a `FlashList`. A phone reads rows by their place, so its own will do. */
export const ListCell: ComponentType<ViewProps> | undefined = undefined;
