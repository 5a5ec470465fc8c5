export default {
  getPhotoConsent: ({ childId }) => ({ params: { childId } }),
  setPhotoConsent: ({ childId, parent }) => ({ params: { childId }, body: { isGranted: true }, caller: parent }),
  removeProfilePhoto: ({ childId }) => ({ params: { childId } }),
};
