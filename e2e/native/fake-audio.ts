import { EventEmitter } from 'node:events';

/** The players that have not been released. */
export const players = new Set<FakePlayer>();

/** A player or a playlist of expo-audio. Like the real ones, it reports each change later. */
class FakePlayer {
  playing = false;
  isLoaded = true;
  isBuffering = false;
  isActiveForLockScreen = false;
  private readonly events = new EventEmitter();
  private readonly statusEventName: string;

  constructor(statusEventName: string) {
    this.statusEventName = statusEventName;
    players.add(this);
  }

  addListener(eventName: string, listener: () => void): { remove: () => void } {
    this.events.on(eventName, listener);
    return { remove: () => this.events.off(eventName, listener) };
  }

  play(): void {
    this.setPlaying(true);
  }

  pause(): void {
    this.setPlaying(false);
  }

  skipTo(currentIndex: number): void {
    queueMicrotask(() => this.events.emit('trackChanged', { currentIndex }));
  }

  setActiveForLockScreen(isActive: boolean): void {
    this.isActiveForLockScreen = isActive;
  }

  remove(): void {
    this.isActiveForLockScreen = false;
  }

  destroy(): void {
    this.remove();
  }

  release(): void {
    players.delete(this);
  }

  private setPlaying(playing: boolean): void {
    this.playing = playing;
    queueMicrotask(() => this.events.emit(this.statusEventName, { playing }));
  }
}

export const createAudioPlayer = (): FakePlayer => new FakePlayer('playbackStatusUpdate');
export const createAudioPlaylist = (): FakePlayer => new FakePlayer('playlistStatusUpdate');
export const setAudioModeAsync = (): Promise<void> => Promise.resolve();
