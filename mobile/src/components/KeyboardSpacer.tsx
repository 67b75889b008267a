import { useEffect, useState, type ReactElement } from 'react';
import { Keyboard, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Android sends only the "did" events. */
const SHOW_EVENTS = ['keyboardWillShow', 'keyboardDidShow'] as const;
const HIDE_EVENTS = ['keyboardWillHide', 'keyboardDidHide'] as const;

/**
 * Takes the height that the keyboard covers above the bottom inset; an edge-to-edge window does not
 * resize. Unlike `KeyboardAvoidingView`, it handles a keyboard left open by the previous screen.
 */
export function KeyboardSpacer(): ReactElement {
  const insets = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(() =>
    Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0,
  );

  useEffect(() => {
    const subscriptions = [
      ...SHOW_EVENTS.map((name) =>
        Keyboard.addListener(name, (event) => setKeyboardHeight(event.endCoordinates.height)),
      ),
      ...HIDE_EVENTS.map((name) => Keyboard.addListener(name, () => setKeyboardHeight(0))),
    ];
    return () => subscriptions.forEach((subscription) => subscription.remove());
  }, []);

  // The height includes the home indicator on iOS, and excludes the navigation bar on Android.
  const includedInset = Platform.OS === 'ios' ? insets.bottom : 0;
  return (
    <View
      testID="keyboard-spacer"
      style={{ height: Math.max(0, keyboardHeight - includedInset) }}
    />
  );
}
