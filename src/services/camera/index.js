import {Linking} from 'react-native';

// Loading the library opens the camera service, which a background check has no use for.
const cameras = () => require('react-native-vision-camera').VisionCamera;

const PERMISSIONS = {authorized: 'granted', 'not-determined': 'unasked'};

const Preview = props => {
  const {PhonePreview} = require('./PhonePreview');
  return <PhonePreview {...props} />;
};

export const createCamera = () => ({
  permission: async () =>
    PERMISSIONS[cameras().cameraPermissionStatus] ?? 'denied',
  requestPermission: async () =>
    (await cameras().requestCameraPermission()) ? 'granted' : 'denied',
  openSettings: () => Linking.openSettings(),
  Preview,
});
