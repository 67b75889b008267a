import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useOpenSheetCount } from './sheetContext';

/** Hosts sheets above `children`, which are hidden from screen readers while a sheet is open. */
export function SheetProvider({ children }: { children: ReactNode }): ReactElement {
  const hasOpenSheet = useOpenSheetCount((count) => count > 0);
  return (
    <BottomSheetModalProvider>
      <View aria-hidden={hasOpenSheet} collapsable={false} style={{ flex: 1 }}>
        {children}
      </View>
    </BottomSheetModalProvider>
  );
}
