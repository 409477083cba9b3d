import {useEffect, useEffectEvent, useImperativeHandle, useState} from 'react';
import {View} from 'react-native';
import {
  Camera,
  CommonResolutions,
  getDefaultCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import {buildFileUri} from './files/paths';

const findCameraDevice = async facing =>
  (await getDefaultCameraDevice(facing)) ??
  getDefaultCameraDevice(facing === 'front' ? 'back' : 'front');

/**
 * Returns undefined while loading and null without a camera. The library's
 * useCameraDevice returns undefined in both cases.
 */
const useDevice = facing => {
  const [device, setDevice] = useState();
  useEffect(() => {
    findCameraDevice(facing).then(
      foundDevice => setDevice(foundDevice ?? null),
      () => setDevice(null),
    );
  }, [facing]);
  return device;
};

/** @param {import('./contract').CameraViewProps} props */
const CameraView = ({ref, facing, isActive, onReady, onUnavailable, style}) => {
  const device = useDevice(facing);
  const photoOutput = usePhotoOutput({
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.FHD_4_3,
  });

  const reportUnavailable = useEffectEvent(() => onUnavailable?.());
  useEffect(() => {
    if (device === null) {
      reportUnavailable();
    }
  }, [device]);

  useImperativeHandle(ref, () => ({
    capturePhoto: async () => {
      const {filePath} = await photoOutput.capturePhotoToFile(
        {flashMode: 'off'},
        {},
      );
      return {uri: buildFileUri(filePath)};
    },
  }));

  if (!device) {
    return <View style={style} />;
  }
  return (
    <Camera
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      orientationSource="interface"
      // Android's default SurfaceView does not support layered views.
      implementationMode="compatible"
      onStarted={onReady}
      onError={onUnavailable}
      style={style}
    />
  );
};
export default CameraView;
