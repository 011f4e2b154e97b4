export interface AudioPlayer {
  stop(): Promise<void>;
}

export interface Speech {
  speak(text: string): Promise<void>;
  stop(): Promise<void>;
}
