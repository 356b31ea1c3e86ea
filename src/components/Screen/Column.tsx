import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { common } from '../common.styles';

/** A screen's scrolling content, kept to a readable width. */
export function Column({ children }: PropsWithChildren): ReactElement {
  return (
    <ScrollView
      contentContainerStyle={common.column}
      keyboardShouldPersistTaps="handled"
    >
      {children}
    </ScrollView>
  );
}
