import noop from 'lodash/noop';

/**
 * A browser rejects `play()` before the first tap and when a clip is interrupted. expo-audio leaves
 * those rejections unhandled, which would open the error overlay in the preview.
 */
export function ignoreMediaRejections(): void {
  const playMedia = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function (): Promise<void> {
    return playMedia.call(this).catch(noop);
  };
}
