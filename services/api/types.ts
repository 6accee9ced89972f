export const API_TIMEOUT_MS = 8000;

export type DefinitionResult =
  { status: 'found'; definition: string } | { status: 'notFound' | 'unreachable' };

export type VoiceClipResult = { status: 'loaded'; mp3: Uint8Array } | { status: 'failed' };

/** No method rejects or takes longer than `API_TIMEOUT_MS`: failures are results. */
export type ApiClient = {
  fetchDefinition(word: string): Promise<DefinitionResult>;
  fetchVoiceClip(text: string, voiceId: 'otto'): Promise<VoiceClipResult>;
};
