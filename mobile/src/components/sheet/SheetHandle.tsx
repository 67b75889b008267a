import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, radii } from '../../theme';

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.handle} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  container: { alignItems: 'center', paddingTop: 9, paddingBottom: 11 },
  handle: { width: 36, height: 4, borderRadius: radii.round, backgroundColor: colors.border },
}));
