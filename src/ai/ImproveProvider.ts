interface ImproveRequest {
  /** The system instruction. */
  instruction: string;
  /** The preset's text, followed by any one-off instruction. */
  preset: string;
  body: string;
}

export interface ImproveInput extends ImproveRequest {
  signal: AbortSignal;
  /** Receives each new part of the reply, in order. */
  onTextDelta(delta: string): void;
}

export interface ImproveProvider {
  /** Resolves to the model's complete reply. Rejects only with an ImproveError. */
  improve(input: ImproveInput): Promise<string>;
}
