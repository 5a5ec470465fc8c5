export const scanner = {
  deniedTitle: 'Dassie may not use the camera',
  failedTitle: 'The camera didn’t start',
  allow: 'Allow the camera',
  switchCamera: 'Use the other camera',
};
