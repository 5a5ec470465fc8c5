export const scanner = {
  deniedTitle: 'Dassie mag nie die kamera gebruik nie',
  failedTitle: 'Die kamera wil nie aanskakel nie',
  allow: 'Laat die kamera toe',
  switchCamera: 'Gebruik die ander kamera',
};
