export const photos = {
  photo: 'Photo',
  add: 'Add a photo',
  change: 'Change the photo',
  open: 'Open the photo',
  take: 'Take a photo',
  takeHint: 'Dassie doesn’t save it to your gallery.',
  choose: 'Choose from this phone',
  remove: 'Remove the photo',
  removeTitle: 'Remove this photo?',
  deniedTitle: 'Dassie can’t use the camera',
  deniedMessage: 'It needs your permission to take a photo. You can still choose one that is already on this phone.',
};
