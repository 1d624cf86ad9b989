/** Pauses the top frame's speech and media elements, also those that start later. */
export const BLOCK_MEDIA_SCRIPT = `
  window.pauseStartedMedia ??= (event) => event.target.pause();
  window.addEventListener('play', window.pauseStartedMedia, true);
  document.querySelectorAll('audio, video').forEach((media) => media.pause());
  window.speechSynthesis?.cancel();
  true;`;

/** Lets media play again. What was paused stays paused. */
export const UNBLOCK_MEDIA_SCRIPT = `
  window.removeEventListener('play', window.pauseStartedMedia, true);
  true;`;
