/** Calls `readVideo` with a detached element that has decoded its first frame. */
export async function loadVideo<Result>(
  blob: Blob,
  readVideo: (video: HTMLVideoElement) => Result | Promise<Result>,
): Promise<Result> {
  const video = document.createElement('video');
  video.muted = true;
  video.src = URL.createObjectURL(blob);
  try {
    await new Promise((resolve, reject) => {
      // A frame can be drawn only after a seek has presented it.
      video.onloadeddata = () => (video.currentTime = 0);
      video.onseeked = resolve;
      video.onerror = () => reject(new Error('Video decoding failed', { cause: video.error }));
    });
    return await readVideo(video);
  } finally {
    URL.revokeObjectURL(video.src);
  }
}
