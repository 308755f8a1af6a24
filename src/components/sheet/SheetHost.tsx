import { PortalProvider } from '@gorhom/portal';
import { createContext, type ReactElement, type ReactNode, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';

/** Adds to the number of open sheets: 1 when a sheet opens and -1 when it closes. */
export const OpenSheetCountContext = createContext<(delta: number) => void>(() => {});

/** Renders sheets above its children, and hides the children from TalkBack while one is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, addOpenSheets] = useReducer((count, delta: number) => count + delta, 0);
  return (
    <View style={styles.container}>
      <OpenSheetCountContext value={addOpenSheets}>
        <PortalProvider>
          <View
            collapsable={false}
            importantForAccessibility={openSheetCount > 0 ? 'no-hide-descendants' : 'auto'}
            style={styles.container}
          >
            {children}
          </View>
        </PortalProvider>
      </OpenSheetCountContext>
    </View>
  );
}

const styles = StyleSheet.create({ container: { flex: 1 } });
