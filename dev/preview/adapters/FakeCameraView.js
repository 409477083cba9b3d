import {useEffect, useEffectEvent, useImperativeHandle} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {useDeviceState} from './deviceState';
import {captureScene, getSceneUri} from './fakePhotos';

/** @param {import('@adapters/contract').CameraViewProps} props */
const FakeCameraView = ({
  ref,
  facing,
  isActive,
  onReady,
  onUnavailable,
  style,
}) => {
  const hasCamera = useDeviceState('camera') !== 'unavailable';

  const reportStatus = useEffectEvent(() =>
    hasCamera ? onReady?.() : onUnavailable?.(),
  );
  useEffect(() => {
    if (isActive) {
      reportStatus();
    }
  }, [hasCamera, isActive]);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => ({uri: (await captureScene(facing)).uri}),
  }));

  return (
    <View testID="camera-view" style={style}>
      {hasCamera && (
        <Image
          source={{uri: getSceneUri(facing)}}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
};
export default FakeCameraView;
