import { getTranscriptKey, type TranscriptSegment } from '@/domain/transcriptParser';

/** Partial results that are further apart than this are separated by a pause in speech. */
const MIN_PAUSE_MS = 1500;

type RecognitionResult = {
  transcript: string;
  alternatives: string[];
  isFinal: boolean;
  timestamp: number;
};

export function joinSegments(segments: TranscriptSegment[]): string {
  return segments.map((segment) => segment.transcript).join(' ');
}

/** Collects the results of consecutive native tasks so that each spoken letter appears once. */
export function createSegmentBuffer() {
  let earlierTaskSegments: TranscriptSegment[] = [];
  let taskSegments: TranscriptSegment[] = [];
  let previousResult: RecognitionResult | undefined;

  /** Replaces `taskSegments` from `startIndex` onwards, keeping their text as partial history. */
  function writeSegment(startIndex: number, { transcript, alternatives }: RecognitionResult) {
    const replacedSegments = taskSegments.slice(startIndex);
    const partialTranscripts = replacedSegments[0]
      ? [...replacedSegments[0].partialTranscripts, joinSegments(replacedSegments)]
      : [];
    const segment = { transcript, alternatives, partialTranscripts };
    taskSegments = [...taskSegments.slice(0, startIndex), segment];
  }

  /** Some recognisers repeat finalised text. One repeated letter is a double letter instead. */
  function repeatsTaskTranscript(result: RecognitionResult): boolean {
    const key = getTranscriptKey(result.transcript);
    const taskKey = getTranscriptKey(joinSegments(taskSegments));
    const isClosingWord = !result.isFinal && result.transcript.toLowerCase() === taskKey;
    return key.length > 1 && key.startsWith(taskKey) && !isClosingWord;
  }

  /** From a recogniser that sends partial results, new speech never begins with a final one. */
  function isDuplicateFinal(result: RecognitionResult, previous: RecognitionResult): boolean {
    const hasPartialResults = taskSegments.some((segment) => segment.partialTranscripts.length > 0);
    const hasSameText =
      getTranscriptKey(result.transcript) === getTranscriptKey(previous.transcript);
    return result.isFinal && hasPartialResults && hasSameText;
  }

  function getSegmentIndex(result: RecognitionResult): number {
    if (!previousResult) return 0;
    if (previousResult.isFinal && repeatsTaskTranscript(result)) return 0;

    const isNewSegment = previousResult.isFinal
      ? !isDuplicateFinal(result, previousResult)
      : dropsEarlierSpeech(result, previousResult);
    return isNewSegment ? taskSegments.length : taskSegments.length - 1;
  }

  return {
    addResult(result: RecognitionResult) {
      writeSegment(getSegmentIndex(result), result);
      previousResult = result;
    },
    startTask() {
      earlierTaskSegments = [...earlierTaskSegments, ...taskSegments];
      taskSegments = [];
      previousResult = undefined;
    },
    getSegments: () => [...earlierTaskSegments, ...taskSegments],
  };
}

/** Some recognisers reset their transcript after a pause without sending a final result. */
function dropsEarlierSpeech(result: RecognitionResult, previous: RecognitionResult): boolean {
  if (result.isFinal || result.timestamp - previous.timestamp < MIN_PAUSE_MS) return false;

  const key = getTranscriptKey(result.transcript);
  const previousKey = getTranscriptKey(previous.transcript);
  if (key.length < previousKey.length) return true;
  // Any other transcript is a revision if it keeps any earlier letter at its index.
  return [...previousKey].every((letter, index) => key[index] !== letter);
}
