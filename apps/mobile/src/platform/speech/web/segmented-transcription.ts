import type { RecognitionHints, RecognitionResult, TimeRange } from '@voice-coding/voice';
import { concatenateSamples, FRAME_DURATION_MS } from './audio-format.ts';
import { getConfirmedText, type PartialTranscript } from './confirmed-text.ts';
import { containsClearSpeech, findQuietestTime, type MeasuredFrame } from './measured-frames.ts';
import type { SpeechModels } from './speech-models.ts';

const PRE_ROLL_MS = 200;
const POST_ROLL_MS = 200;
/** Audio kept while nobody speaks; it covers the pre-roll and the confirmation of an onset. */
const IDLE_BUFFER_FRAME_COUNT = Math.ceil(3000 / FRAME_DURATION_MS);
/** A pause closes a segment of this length. Shorter ones give the model too little context. */
const MIN_SEGMENT_MS = 4000;
const MIN_FAST_SEGMENT_MS = 2000;
/** Bounds the audio that remains to be recognized during the final silence. */
const MAX_SEGMENT_MS = 7000;
/** Where a segment of that length may be split. A narrow range often has no gap between words. */
const SPLIT_MARGIN_MS = { start: 2000, end: 1000 };
const CAPTION_INTERVAL_MS = 1200;
/** A longer utterance is neither a decision nor a command. */
const MAX_SHORT_UTTERANCE_MS = 1600;

interface Job {
  speechEndedAt: number;
  isCaption: boolean;
  isSettled: boolean;
  controller: AbortController;
  result: Promise<void>;
}

interface Segment {
  /** Oldest first. */
  transcripts: PartialTranscript[];
  /** Applies to the latest transcript. */
  isUncertain?: boolean;
  job?: Job;
}

interface SegmentedTranscriptionOptions {
  transcribe: SpeechModels['transcribe'];
  hints: RecognitionHints;
  onTranscript: (transcript: string) => void;
  onError: (error: unknown) => void;
}

interface SegmentedTranscription {
  addFrame: (frame: MeasuredFrame) => void;
  trackSpeech: (speech: TimeRange, isPaused: boolean) => void;
  isSettled: () => boolean;
  finish: (speech: TimeRange) => Promise<RecognitionResult>;
  abort: () => void;
}

/**
 * Transcribes one utterance with a batch model while it is spoken. The open segment is recognized
 * at intervals for the live caption, and at each pause in case that pause ends the utterance.
 */
export function createSegmentedTranscription(
  options: SegmentedTranscriptionOptions,
): SegmentedTranscription {
  const minSegmentMs = options.hints.prefersSpeed ? MIN_FAST_SEGMENT_MS : MIN_SEGMENT_MS;
  let openSegment: Segment = { transcripts: [] };
  const segments = [openSegment];
  /** The audio of `openSegment`. */
  let frames: MeasuredFrame[] = [];
  let segmentStartedAt: number | null = null;

  function recognizeOpenSegment(speech: TimeRange, audioEndedAt: number, isCaption: boolean): void {
    const segment = openSegment;
    const controller = new AbortController();
    const audio = frames.filter(({ endedAt }) => endedAt <= audioEndedAt);
    const isShort = speech.endedAt - speech.startedAt <= MAX_SHORT_UTTERANCE_MS;
    const isClearSpeech = containsClearSpeech(audio);
    // The checks for noise and for expected phrases score the whole transcript.
    const transcripts = isClearSpeech && !isShort ? segment.transcripts : [];
    const request = {
      samples: concatenateSamples(audio.map(({ samples }) => samples)),
      isClearSpeech,
      confirmedText: getConfirmedText(transcripts, audioEndedAt),
      draftText: transcripts.findLast((item) => item.audioEndedAt <= audioEndedAt)?.text ?? '',
      hints: options.hints,
      isShortUtterance: isShort && !isCaption,
    };
    segment.job?.controller.abort();
    const result = options.transcribe(request, controller.signal).then((recognition) => {
      if (controller.signal.aborted) return;
      job.isSettled = true;
      segment.transcripts.push({ text: recognition.transcript, audioEndedAt });
      segment.isUncertain = recognition.isUncertain;
      options.onTranscript(joinSegments(segments));
    });
    result.catch(options.onError);
    const job = { speechEndedAt: speech.endedAt, isCaption, isSettled: false, controller, result };
    segment.job = job;
  }

  function closeSegment(time: number): void {
    openSegment = { transcripts: [] };
    segments.push(openSegment);
    startSegment(time);
  }

  function startSegment(time: number): number {
    frames = frames.filter(({ endedAt }) => endedAt > time);
    return (segmentStartedAt = time);
  }

  function trackSpeech(speech: TimeRange, isPaused: boolean): void {
    const startedAt = segmentStartedAt ?? startSegment(speech.startedAt - PRE_ROLL_MS);
    const { job } = openSegment;
    const recognizedUntil = job?.speechEndedAt ?? Math.max(startedAt, speech.startedAt);

    if (isPaused) {
      if (job?.isCaption === false && recognizedUntil === speech.endedAt) return;
      recognizeOpenSegment(speech, speech.endedAt + POST_ROLL_MS, false);
    } else if (job?.isCaption === false && recognizedUntil - startedAt >= minSegmentMs) {
      closeSegment(Math.max(recognizedUntil, speech.endedAt - 2 * PRE_ROLL_MS));
    } else if (speech.endedAt - startedAt >= MAX_SEGMENT_MS) {
      const splitAt = findQuietestTime(
        frames,
        startedAt + SPLIT_MARGIN_MS.start,
        speech.endedAt - SPLIT_MARGIN_MS.end,
      );
      recognizeOpenSegment({ ...speech, endedAt: splitAt }, splitAt, false);
      closeSegment(splitAt);
    } else if (
      job?.isSettled !== false &&
      speech.endedAt - recognizedUntil >= CAPTION_INTERVAL_MS
    ) {
      recognizeOpenSegment(speech, speech.endedAt, true);
    }
  }

  return {
    addFrame(frame) {
      frames.push(frame);
      if (segmentStartedAt === null && frames.length > IDLE_BUFFER_FRAME_COUNT) frames.shift();
    },
    trackSpeech,
    isSettled: () => segments.every(({ job }) => job?.isSettled),
    async finish(speech) {
      trackSpeech(speech, true);
      await Promise.all(segments.flatMap(({ job }) => job?.result ?? []));
      const isUncertain = segments.some((segment) => segment.isUncertain);
      return { transcript: joinSegments(segments), isUncertain };
    },
    abort: () => segments.forEach(({ job }) => job?.controller.abort()),
  };
}

function joinSegments(segments: Segment[]): string {
  return segments
    .map(({ transcripts }) => transcripts.at(-1)?.text)
    .filter(Boolean)
    .join(' ');
}
