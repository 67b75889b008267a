import { useImperativeHandle, useState } from 'react';
import { View } from 'react-native';

export const setCamera = jest.fn();

/** Like the real one, it mounts its children only after its own layout. */
function MapView({ children, ...props }) {
  const [isReady, setIsReady] = useState(false);
  return (
    <View {...props} testID="MapView" onLayout={() => setIsReady(true)}>
      {isReady && children}
    </View>
  );
}

function Camera({ ref, ...props }) {
  useImperativeHandle(ref, () => ({ setCamera }), []);
  return <View {...props} testID="Camera" />;
}

export default {
  MapView,
  Camera,
  ShapeSource: (props) => <View {...props} testID="ShapeSource" />,
  LineLayer: (props) => <View {...props} testID={props.id} />,
  MarkerView: (props) => <View {...props} testID="MarkerView" />,
  setAccessToken: jest.fn(async () => null),
  setTelemetryEnabled: jest.fn(),
};
