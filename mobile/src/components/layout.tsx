import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { spacing, useTheme } from '../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing | 'none';
  flex?: number;
}

export function Column({ gap = 'md', flex, style, ...viewProps }: StackProps): ReactElement {
  return <View style={[{ gap: gap === 'none' ? 0 : spacing[gap], flex }, style]} {...viewProps} />;
}

/** Lays out its children horizontally, centred on the vertical axis. */
export function Row({ style, ...stackProps }: StackProps): ReactElement {
  return <Column style={[styles.row, style]} {...stackProps} />;
}

export function Divider(): ReactElement {
  const { colors } = useTheme();
  return <View style={{ height: 1, backgroundColor: colors.border }} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', alignItems: 'center' } });
