export type ProgressListener = (stage: string, done: number, total: number) => void;
