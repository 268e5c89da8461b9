export const photo = {
  camera: 'Take photo',
  library: 'Choose photo',
  remove: 'Delete photo',
  removeConfirmation: 'Delete this photo?',
  uploading: 'Uploading the photo',
  pickFailed: 'Could not open the photo. Try again, or choose another one.',
  connectionRequired: 'Changing the photo needs a connection.',
  cameraDenied: 'Allow Chanjang to use the camera in your phone’s settings.',
};
