import type { ReactElement } from 'react';
import { KeyboardAvoidingView, StyleSheet, type ViewProps } from 'react-native';

/** Fills the screen, less the keyboard. Edge-to-edge Android needs the padding just as iOS does. */
export function KeyboardSafe({ style, ...rest }: ViewProps): ReactElement {
  return <KeyboardAvoidingView {...rest} behavior="padding" style={[styles.fill, style]} />;
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
