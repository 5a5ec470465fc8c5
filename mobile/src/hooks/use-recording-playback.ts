import { useMutation } from '@tanstack/react-query';
import { type AudioStatus, setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio';
import { useState } from 'react';

import { downloadRecording } from '@/api/endpoints/observations';
import { useDeviceServices } from '@/device/environment';
import { showErrorToast } from '@/store/toast';

export type RecordingSource = { uri: string } | { mediaId: string };

/** A finished player stops slightly before `duration`. */
const END_TOLERANCE_SECONDS = 0.2;

/** A stored recording is downloaded at its first play: iOS streams only from a server that answers range requests. */
export function useRecordingPlayback(source: RecordingSource): {
  status: AudioStatus;
  isLoading: boolean;
  togglePlayback: () => void;
} {
  const { saveDownload } = useDeviceServices();
  const player = useAudioPlayer(null, { updateInterval: 200 });
  const status = useAudioPlayerStatus(player);
  const [hasSource, setHasSource] = useState(false);

  async function getLocalUri(): Promise<string> {
    if ('uri' in source) return source.uri;
    const content = await downloadRecording(source.mediaId);
    return saveDownload({ content, fileName: `${source.mediaId}.m4a`, mimeType: 'audio/mp4' });
  }

  const startPlayback = useMutation({
    mutationFn: async () => {
      await setAudioModeAsync({ allowsRecording: false, playsInSilentMode: true });
      if (!hasSource) {
        player.replace({ uri: await getLocalUri() });
        setHasSource(true);
      } else if (status.currentTime >= status.duration - END_TOLERANCE_SECONDS) {
        await player.seekTo(0);
      }
      player.play();
    },
    meta: { skipsInvalidation: true },
  });

  return {
    status,
    isLoading: startPlayback.isPending,
    // A callback of `mutate` is skipped after unmount, when the released player rejects the finished download.
    togglePlayback: () =>
      status.playing ? player.pause() : startPlayback.mutate(undefined, { onError: showErrorToast }),
  };
}
