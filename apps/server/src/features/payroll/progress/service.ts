export type ReportProgress = (progress: { doneCount: number; totalCount: number }) => void;
