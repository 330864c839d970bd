const VIDEO_ID_PATTERN = /^[\w-]{11}$/;

export function isVideoId(target: string): boolean {
  return VIDEO_ID_PATTERN.test(target);
}

/** Any other target is returned as it is. */
export function getVideoUrl(target: string): string {
  return isVideoId(target) ? `https://www.youtube.com/watch?v=${target}` : target;
}
